import type { ScreenProps } from '../../types/navigation';
import { EventEditor } from './EventEditor';

export function EventFormScreen({ navigation, route }: ScreenProps<'EventForm'>) {
  const eventId = route.params?.eventId;
  return <EventEditor key={eventId} recordId={eventId} onClose={navigation.goBack} />;
}
