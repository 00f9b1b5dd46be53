import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/scales';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FoldedCardProps extends PropsWithChildren {
  title: string;
  summary: string;
}

/** A form section for optional fields, collapsed until the user opens it. */
export function FoldedCard({ title, summary, children }: FoldedCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="detail" color="muted">
            {summary}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
});
