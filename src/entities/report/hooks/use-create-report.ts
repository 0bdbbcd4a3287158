import { useExclusiveMutation } from '@/shared/api/use-exclusive-mutation';
import { createReport } from '../api/report-api';

export function useCreateReport() {
  return useExclusiveMutation({ mutationFn: createReport });
}
