import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import Chip from '../../components/Chip';
import CompanionMark from '../../components/CompanionMark';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import MenuSheet from '../../components/MenuSheet';
import ScreenHeader from '../../components/ScreenHeader';
import Typography from '../../components/Typography';
import { useOpenSheet } from '../../context/SheetContext';
import useFreeSessionsLeft from '../../hooks/useFreeSessionsLeft';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { deleteReflection, FREE_SESSION_COUNT } from '../../store/reflections';
import { createStyleHook, MAX_HEADER_FONT_SCALE, spacing } from '../../theme';

const text = strings.reflection;
const MENU_OPTIONS = [
  { value: 'past', icon: 'time', title: text.pastTitle },
  { value: 'support', icon: 'heart', title: strings.support.title },
];
const DELETE_OPTION = { value: 'delete', icon: 'trash', title: text.delete, isDestructive: true };

/** The title, the counter, the menu and the AI notice, which never scrolls away. */
export default function ReflectionHeader({ relationship, reflection }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const freeSessionsLeft = useFreeSessionsLeft();
  const isFree = freeSessionsLeft !== null;

  async function confirmDeletion() {
    const isConfirmed = await openSheet(ConfirmSheet, {
      title: text.deleteTitle,
      message: isFree ? `${text.deleteMessage} ${text.deleteCountNote}` : text.deleteMessage,
      confirmLabel: strings.common.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await runAction(deleteReflection(reflection.id), text.deletedToast);
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  async function openMenu() {
    const options = reflection ? [...MENU_OPTIONS, DELETE_OPTION] : MENU_OPTIONS;
    const choice = await openSheet(MenuSheet, { title: text.companionName, options });
    if (choice === 'past')
      navigation.navigate('PastReflections', { relationshipId: relationship.id });
    if (choice === 'support') navigation.navigate('Support');
    if (choice === 'delete') await confirmDeletion();
  }

  return (
    <>
      <ScreenHeader
        title={text.companionName}
        subtitle={text.about(relationship.name)}
        leading={<CompanionMark />}
      >
        {isFree && (
          <View
            accessible
            aria-label={text.allowance(freeSessionsLeft, FREE_SESSION_COUNT)}
            style={styles.counter}
          >
            <Chip
              color="accent"
              maxFontScale={MAX_HEADER_FONT_SCALE}
              label={text.counter(freeSessionsLeft, FREE_SESSION_COUNT)}
            />
          </View>
        )}
        <IconButton
          isPlain
          icon="ellipsis-vertical"
          label={strings.common.more}
          onPress={openMenu}
          style={styles.menuButton}
        />
      </ScreenHeader>
      <View style={styles.notice}>
        <Typography
          variant="chip"
          color="caption"
          isCentered
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.noticeText}
        >
          {text.aiNotice}
        </Typography>
      </View>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  counter: { maxWidth: '30%' },
  menuButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
  notice: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  noticeText: { fontWeight: '400' },
}));
