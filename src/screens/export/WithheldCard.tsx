import { AppText } from '../../components/AppText';
import { FoldedCard } from '../../components/FoldedCard';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Tile } from '../../components/Tile';
import { TruncatedList } from '../../components/TruncatedList';
import { formatWithheldCounts, getWithheldNoun } from '../../rules/withholding/summary';
import type { WithheldItem } from '../../types/filteredCase';
import { joinFacts } from '../../utils/text';

interface WithheldCardProps {
  /** The part of `Withholding.withheldItems` that concerns this export, or undefined while it is computed. */
  items: readonly WithheldItem[] | undefined;
  /** Says what the export holds in place of a withheld item. */
  explanation: string;
}

export function WithheldCard({ items, explanation }: WithheldCardProps) {
  if (!items)
    return <Notice tone="neutral" icon="hourglass-outline" message="Checking for confidential items…" />;
  if (items.length === 0) return null;
  return (
    <FoldedCard title="Withheld" summary={formatWithheldCounts(items)}>
      <AppText variant="detail" color="secondary">
        {explanation}
      </AppText>
      <TruncatedList
        items={items}
        renderItem={(item) => (
          <Row
            key={item.id}
            variant="flat"
            title={item.title}
            facts={joinFacts([getWithheldNoun(item), item.reason])}
            leading={<Tile icon="lock-closed" tone="confidential" />}
          />
        )}
      />
    </FoldedCard>
  );
}
