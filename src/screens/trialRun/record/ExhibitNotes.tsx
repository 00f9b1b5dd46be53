import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { LabeledField } from '../../../components/inputs/LabeledField';
import { defineStyles } from '../../../components/theme';
import { RADIUS, SPACE, TEXT_STYLES } from '../../../constants/scales';
import type { Exhibit } from '../../../types/exhibit';
import { isBlank } from '../../../utils/text';

interface ExhibitNotesProps {
  exhibit: Exhibit;
}

/** What counsel needs to lay a foundation and meet an objection. */
export function ExhibitNotes({
  exhibit: { foundationNotes, authNotes, objectionResponses, servedObjection },
}: ExhibitNotesProps) {
  const styles = useStyles();
  return (
    <>
      <LabeledField label="Foundation notes">
        <AppText color={isBlank(foundationNotes) ? 'muted' : 'text'} style={styles.note}>
          {isBlank(foundationNotes) ? 'None.' : foundationNotes}
        </AppText>
      </LabeledField>
      {!isBlank(servedObjection) && (
        <LabeledField label="Served objection">
          <AppText style={styles.note}>{servedObjection}</AppText>
        </LabeledField>
      )}
      {objectionResponses.length > 0 && (
        <LabeledField label="Objection responses">
          {objectionResponses.map(({ objection, response }, index) => (
            <View key={index} style={styles.objection}>
              <AppText variant="cardTitle">{objection}</AppText>
              <AppText style={styles.note}>{response}</AppText>
            </View>
          ))}
        </LabeledField>
      )}
      {!isBlank(authNotes) && (
        <LabeledField label="Authentication notes">
          <AppText style={styles.note}>{authNotes}</AppText>
        </LabeledField>
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  note: { fontSize: TEXT_STYLES.heading.fontSize, lineHeight: 26 },
  objection: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: palette.well },
}));
