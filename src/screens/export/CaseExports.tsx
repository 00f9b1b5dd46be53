import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldPair } from '../../components/inputs/FieldPair';
import { SPACE } from '../../constants/scales';
import { MANIFEST_FORMAT, PACKET_FORMAT } from '../../services/exports/caseFormats';
import { ConfidentialSwitch } from './ConfidentialSwitch';
import { useExportOptions } from './useExportOptions';
import { useShareExport } from './useShareExport';
import { useWithholding } from './useWithholding';
import { WithheldCard } from './WithheldCard';

const CASE_EXPORTS = [
  {
    format: MANIFEST_FORMAT,
    name: 'CSV manifest',
    icon: 'grid-outline',
    summary: 'One row for each exhibit. Opens in Excel.',
  },
  {
    format: PACKET_FORMAT,
    name: 'HTML packet',
    icon: 'reader-outline',
    summary: 'Exhibits, outlines, clips, timeline and trial run in one file.',
  },
] as const;

const WITHHELD_EXPLANATION =
  'Confidential exhibits and clips are left out. So is an event that links or names one. A step or note that does reads “[withheld]”, and an edited outline is replaced by a generated one.';

/** The manifest and the packet, which share one confidentiality switch. */
export function CaseExports() {
  const shareExport = useShareExport();
  const { options, changeOptions } = useExportOptions();
  const withholding = useWithholding(options.includesConfidential);
  return (
    <>
      <Card>
        <ConfidentialSwitch
          hint="In these two files, until you leave this screen."
          value={options.includesConfidential}
          onChange={(includesConfidential) => changeOptions({ includesConfidential })}
        />
        <FieldPair minFieldWidth={260}>
          {CASE_EXPORTS.map(({ format, name, icon, summary }) => (
            <View key={format.key} style={styles.choice}>
              <Button
                label={`Export ${name}`}
                icon={icon}
                onPress={() => shareExport(`Making the ${name}`, format, options)}
              />
              <AppText variant="caption" color="muted" style={styles.summary}>
                {summary}
              </AppText>
            </View>
          ))}
        </FieldPair>
      </Card>
      <WithheldCard
        items={withholding?.withheldItems.filter(({ kind }) => kind !== 'transcript')}
        explanation={WITHHELD_EXPLANATION}
      />
    </>
  );
}

const styles = StyleSheet.create({ choice: { gap: SPACE.xs }, summary: { textAlign: 'center' } });
