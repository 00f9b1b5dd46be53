import { memo, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { LabeledField } from '../../components/inputs/LabeledField';
import { defineStyles } from '../../components/theme';
import { RADIUS, SPACE } from '../../constants/scales';
import { listCitedLines } from '../../rules/transcripts/transcriptLines';
import type { TranscriptPage } from '../../types/transcript';
import { TestimonyLine } from '../clips/TestimonyLine';

interface PagePreviewProps {
  pages: TranscriptPage[];
  startsOpen: boolean;
}

export const PagePreview = memo(function PagePreview({ pages, startsOpen }: PagePreviewProps) {
  const styles = useStyles();
  const [openPage, setOpenPage] = useState(startsOpen ? pages[0] : undefined);
  return (
    <LabeledField label="Preview, to compare with the reporter’s copy">
      <ChipGroup>
        {pages.map((page) => (
          <Chip
            key={page.page}
            label={`Page ${page.page}`}
            isSelected={page === openPage}
            onPress={() => setOpenPage(page === openPage ? undefined : page)}
          />
        ))}
      </ChipGroup>
      {openPage && (
        <View style={styles.page}>
          {listCitedLines([openPage]).map((line) => (
            <TestimonyLine key={line.line} line={line} />
          ))}
        </View>
      )}
    </LabeledField>
  );
});

const useStyles = defineStyles((palette) => ({
  page: {
    marginHorizontal: -SPACE.md,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.control,
  },
}));
