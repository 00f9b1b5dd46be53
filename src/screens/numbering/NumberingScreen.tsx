import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollPage } from '../../components/ScrollPage';
import { Tile } from '../../components/Tile';
import { suggestExhibitNumber } from '../../rules/numbering/exhibitNumbers';
import { formatSeriesExample, listPrefixes, listSeriesExhibits } from '../../rules/numbering/series';
import { useWholeCase } from '../../stores/StoreProvider';
import type { ScreenProps } from '../../types/navigation';
import { formatCount, joinFacts } from '../../utils/text';

export function NumberingScreen({ navigation }: ScreenProps<'Numbering'>) {
  const caseData = useWholeCase();
  const { exhibits, numberSeries, details } = caseData;
  return (
    <Screen>
      <DetailHeader title="Numbering" onBack={navigation.goBack} />
      <ScrollPage>
        <Card title="Series">
          <AppText variant="detail" color="secondary">
            Each prefix has its own style. New exhibits and numbers typed without a prefix take the default.
          </AppText>
          <View>
            {listPrefixes(caseData).map((prefix) => (
              <Row
                key={prefix}
                variant="flat"
                title={formatSeriesExample(prefix, numberSeries)}
                facts={joinFacts([
                  prefix === details.defaultPrefix && 'Default',
                  formatCount(listSeriesExhibits(exhibits, prefix).length, 'exhibit'),
                  `Next is ${suggestExhibitNumber(caseData, prefix).label}`,
                ])}
                leading={<Tile text={prefix} />}
                trailing={<Icon name="chevron-forward" />}
                onPress={() => navigation.navigate('SeriesForm', { prefix })}
              />
            ))}
          </View>
          <Button
            label="Add series"
            icon="add"
            variant="outline"
            onPress={() => navigation.navigate('SeriesForm')}
          />
        </Card>
        <Card title="Renumber">
          <AppText variant="detail" color="secondary">
            Close gaps, sort by date or Bates number, or move exhibits to another series. Numbers typed in
            outlines, cues and notes follow, and former numbers stay searchable.
          </AppText>
          <Button
            label="Renumber exhibits"
            icon="swap-vertical"
            variant="outline"
            disabled={exhibits.length === 0}
            onPress={() => navigation.navigate('Renumber')}
          />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
