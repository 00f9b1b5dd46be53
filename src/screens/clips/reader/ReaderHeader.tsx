import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DetailHeader } from '../../../components/DetailHeader';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { getConfidentialityLabel } from '../../../rules/confidentiality';
import { formatPageSpan } from '../../../rules/transcripts/transcriptLookup';
import type { AppNavigation } from '../../../types/navigation';
import type { Transcript } from '../../../types/transcript';
import { formatCalendarDate } from '../../../utils/calendarDates';
import { joinFacts } from '../../../utils/text';

interface ReaderHeaderProps {
  transcript: Transcript;
}

export function ReaderHeader({ transcript }: ReaderHeaderProps) {
  const navigation = useNavigation<AppNavigation>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: transcriptId, name, date } = transcript;
  const menuItems: MenuItem[] = [
    { label: 'Find', icon: 'search-outline', onPress: () => navigation.navigate('Find') },
    {
      label: 'Paste designations',
      icon: 'clipboard-outline',
      onPress: () => navigation.navigate('AddDesignations', { transcriptId }),
    },
    {
      label: 'Read-in script',
      icon: 'mic-outline',
      onPress: () => navigation.navigate('ReadInScript', { transcriptId }),
    },
    {
      label: 'Edit transcript',
      icon: 'create-outline',
      onPress: () => navigation.navigate('TranscriptForm', { transcriptId }),
    },
  ];

  return (
    <>
      <DetailHeader
        title={name}
        subtitle={joinFacts([
          getConfidentialityLabel(transcript),
          date && formatCalendarDate(date),
          formatPageSpan(transcript),
        ])}
        onBack={navigation.goBack}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label="Transcript actions"
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <MenuSheet title={name} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} items={menuItems} />
    </>
  );
}
