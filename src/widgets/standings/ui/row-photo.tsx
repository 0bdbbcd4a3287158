import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Schemas } from '@/shared/api/schemas';
import { Icon } from '@/shared/components/icon';
import { RemotePhoto } from '@/shared/components/remote-photo';
import { createThemedStyles } from '@/shared/design/theme';

type RowPhotoProps = {
  /** Null for a deleted user, who gets a placeholder. */
  photo: Schemas['Photo'] | null;
  style: StyleProp<ViewStyle>;
};

export function RowPhoto({ photo, style }: RowPhotoProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {photo ? (
        <RemotePhoto photo={photo} size="thumbnail" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="pizza-outline" size={26} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
