import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FoldedCard } from '../../components/FoldedCard';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { TruncatedList } from '../../components/TruncatedList';
import { SPACE } from '../../constants/scales';
import { listRewrittenLines, type NumberChange } from '../../rules/numbering/renumberExhibits';
import { findRecord } from '../../rules/records';
import type { CaseData } from '../../types/caseData';
import { formatCalendarDate } from '../../utils/calendarDates';
import { formatCount, joinFacts } from '../../utils/text';

interface NumberChangesPreviewProps {
  caseData: CaseData;
  changes: readonly NumberChange[];
}

export function NumberChangesPreview({ caseData, changes }: NumberChangesPreviewProps) {
  if (changes.length === 0) return null;
  const recordedIds = new Set(caseData.recordEntries.map(({ exhibitId }) => exhibitId));
  const recordedCount = changes.filter(({ exhibitId }) => recordedIds.has(exhibitId)).length;
  return (
    <>
      {recordedCount > 0 && (
        <Notice
          message={`The trial record already has ${recordedCount} of these exhibits. The court knows them by their present numbers.`}
        />
      )}
      <Card title={formatCount(changes.length, 'number changes', 'numbers change')}>
        <TruncatedList
          items={changes}
          renderItem={({ exhibitId, newNumber }) => {
            const exhibit = findRecord(caseData.exhibits, exhibitId);
            return (
              <Row
                key={exhibitId}
                variant="flat"
                title={`${exhibit?.label} → ${newNumber.label}`}
                facts={joinFacts([
                  exhibit?.title,
                  exhibit?.date && formatCalendarDate(exhibit.date),
                  exhibit?.batesStart,
                ])}
              />
            );
          }}
        />
      </Card>
      <FoldedCard title="Typed numbers" summary="The lines of outlines, cues and notes that are rewritten">
        <RewrittenLines caseData={caseData} changes={changes} />
      </FoldedCard>
    </>
  );
}

/** Reads every text of the case, so it mounts only when its card is opened. */
function RewrittenLines({ caseData, changes }: NumberChangesPreviewProps) {
  const deferredChanges = useDeferredValue(changes);
  const lines = useMemo(() => listRewrittenLines(caseData, deferredChanges), [caseData, deferredChanges]);
  if (lines.length === 0) {
    return (
      <AppText variant="detail" color="secondary">
        No outline, cue or note names these exhibits.
      </AppText>
    );
  }
  return (
    <TruncatedList
      items={lines}
      renderItem={({ oldLine, newLine }) => (
        <View key={oldLine} style={styles.line}>
          <AppText variant="detail">{newLine}</AppText>
          <AppText variant="caption" color="muted">
            Was: {oldLine}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: SPACE.sm } });
