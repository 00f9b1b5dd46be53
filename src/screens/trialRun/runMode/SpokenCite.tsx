import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ConfidentialityBadge } from '../../../components/ConfidentialityBadge';
import { Inline } from '../../../components/Inline';
import { defineStyles } from '../../../components/theme';
import { RADIUS, SPACE } from '../../../constants/scales';
import type { CiteSource } from '../../../rules/trial/citeLinks';
import { formatSpokenCite } from '../../../rules/trial/spokenCites';
import type { CiteRange } from '../../../types/cite';

interface SpokenCiteProps extends PropsWithChildren {
  source: CiteSource;
  range: CiteRange;
}

export function SpokenCite({ source, range, children }: SpokenCiteProps) {
  return (
    <View style={useStyles().card}>
      <Inline>
        <AppText variant="smallLabel" color="teal">
          Read aloud
        </AppText>
        <ConfidentialityBadge level={source.confidentiality} />
      </Inline>
      <AppText variant="heading">{formatSpokenCite(source, range)}</AppText>
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: palette.tones.teal.fill,
  },
}));
