import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Horse } from '@/domain/stable/stable';
import { Touchable } from '@/ui/controls/Touchable';
import { Banner } from '@/ui/feedback/Banner';
import { HorseAvatar } from '@/ui/horse/HorseAvatar';
import { Icon } from '@/ui/icons/Icon';
import { ListCard } from '@/ui/layout/Card';
import { ListRow } from '@/ui/layout/ListRow';
import { Sheet } from '@/ui/sheet/Sheet';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

import { useServices } from '../common/AppEnvironment';
import { DELETE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { useHorsePhoto } from '../common/stable/useHorsePhoto';
import { useAction } from '../common/useAction';

const AVATAR_SIZE = 120;
const BADGE_SIZE = 40;
const PHOTO_FAILURE_MESSAGE =
  'That photo couldn’t be used. Try another one, and check that your phone has free space.';

/** The large avatar. It opens the photo library, or a choice between changing and removing a photo. */
export function HorsePhotoButton({ horse }: { horse: Horse }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { stable } = useServices();
  const photoUri = useHorsePhoto(horse.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const choosePhoto = useAction(() => stable.chooseHorsePhoto(horse.id));
  const removePhoto = useAction(() => stable.removeHorsePhoto(horse.id));

  function runPhotoAction(action: typeof choosePhoto): void {
    setIsSheetOpen(false);
    const otherAction = action === choosePhoto ? removePhoto : choosePhoto;
    if (otherAction.error) otherAction.clearResult();
    action.runAction();
  }

  return (
    <View style={styles.container}>
      {choosePhoto.error && (
        <Banner tone="error" message={PHOTO_FAILURE_MESSAGE} onDismiss={choosePhoto.clearResult} />
      )}
      {removePhoto.error && (
        <Banner tone="error" message={DELETE_FAILURE_MESSAGE} onDismiss={removePhoto.clearResult} />
      )}
      <Touchable
        aria-label={photoUri ? 'Change photo' : 'Add photo'}
        aria-busy={choosePhoto.isPending}
        onPress={() => (photoUri ? setIsSheetOpen(true) : runPhotoAction(choosePhoto))}
        style={styles.button}
      >
        <HorseAvatar name={horse.name} coatColor={horse.coatColor} photoUri={photoUri} size={AVATAR_SIZE} />
        <View style={styles.badge}>
          {choosePhoto.isPending ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon icon={photoUri ? Pencil : ImagePlus} size={18} color="onAccent" />
          )}
        </View>
      </Touchable>
      <Sheet isOpen={isSheetOpen} title="Photo" onClose={() => setIsSheetOpen(false)}>
        <ListCard>
          <ListRow
            icon={ImageIcon}
            title="Choose another photo"
            hasChevron={false}
            onPress={() => runPhotoAction(choosePhoto)}
          />
          <ListRow
            icon={Trash}
            title="Remove photo"
            hasChevron={false}
            isDestructive
            onPress={() => runPhotoAction(removePhoto)}
          />
        </ListCard>
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.md },
  button: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
