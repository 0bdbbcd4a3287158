import { View } from 'react-native';
import { AppText } from '@/shared/components/app-text';

export function FormHeading({ title, body }: { title: string; body: string }) {
  return (
    <View>
      <AppText isHeader variant="display">
        {title}
      </AppText>
      <AppText color="textSecondary">{body}</AppText>
    </View>
  );
}
