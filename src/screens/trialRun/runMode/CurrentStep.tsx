import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { VirtualList } from '../../../components/VirtualList';
import { SPACE } from '../../../constants/scales';
import type { OutlineLine } from '../../../rules/trial/outlineLines';
import { listNextSteps } from '../../../rules/trial/steps';
import { useCaseData } from '../../../stores/StoreProvider';
import type { TrialStep } from '../../../types/trialStep';
import { ExhibitSheet } from '../record/ExhibitSheet';
import { CiteSheet } from './CiteSheet';
import type { EvidenceTarget } from './EvidenceButtons';
import { OutlineRow } from './OutlineRow';
import { StepHeading } from './StepHeading';
import { useEvidenceFinder } from './useEvidenceFinder';
import { useOutline } from './useOutline';

const MAX_LINE_WIDTH = 900;

interface CurrentStepProps {
  step: TrialStep;
}

export function CurrentStep({ step }: CurrentStepProps) {
  const outline = useOutline(step);
  const listRef = useRef<FlashListRef<OutlineLine>>(null);
  // Read once, so that the first tick doesn't add a button and shift the lines.
  const [isResumed] = useState(outline.resumeIndex !== undefined);
  const findLinks = useEvidenceFinder(step.witnessId);
  const nextStepTitle = useCaseData((caseData) => listNextSteps(caseData.steps)[1]?.title);
  const [openTarget, setOpenTarget] = useState<EvidenceTarget | null>(null);
  const clearTarget = () => setOpenTarget(null);
  const scrollToNextLine = () =>
    listRef.current?.scrollToIndex({ index: outline.resumeIndex ?? 0, animated: true });

  return (
    <View style={styles.column}>
      <VirtualList
        ref={listRef}
        data={outline.lines}
        // Row heights are estimated by type. A heading's height would mount far too many lines.
        getItemType={({ isHeading }) => (isHeading ? 'heading' : 'line')}
        initialScrollIndex={outline.initialIndex}
        onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
          if (firstItem) outline.setFirstVisibleIndex(firstItem.index ?? 0);
        }}
        renderItem={({ item }) => (
          <OutlineRow
            line={item}
            isTicked={outline.isTicked(item)}
            isNext={item === outline.nextLine}
            findLinks={findLinks}
            onToggle={outline.toggleTick}
            onOpenEvidence={setOpenTarget}
          />
        )}
        ListHeaderComponent={
          <StepHeading
            step={step}
            onResume={isResumed ? scrollToNextLine : undefined}
            onOpenEvidence={setOpenTarget}
          />
        }
        ListFooterComponent={
          <AppText variant="heading" color="secondary" style={styles.nextStep}>
            {nextStepTitle === undefined ? 'This is the last step.' : `Next: ${nextStepTitle}`}
          </AppText>
        }
      />
      {openTarget && 'exhibitId' in openTarget && (
        <ExhibitSheet
          variant="examination"
          exhibitId={openTarget.exhibitId}
          witnessId={step.witnessId}
          onHidden={clearTarget}
        />
      )}
      {openTarget && 'citeLink' in openTarget && (
        <CiteSheet link={openTarget.citeLink} onHidden={clearTarget} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_LINE_WIDTH },
  nextStep: { paddingTop: SPACE.section },
});
