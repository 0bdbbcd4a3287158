import { useLocalSearchParams } from 'expo-router';
import { EditSubmissionScreen } from '@/pages/edit-submission/ui/edit-submission-screen';

export default function EditSubmissionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditSubmissionScreen submissionId={id} />;
}
