import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Notice from '../../components/Notice';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import ScreenBody from '../../components/ScreenBody';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import Typography from '../../components/Typography';
import { useAppearance } from '../../context/AppearanceContext';
import { useOpenSheet } from '../../context/SheetContext';
import useIsOnline from '../../hooks/useIsOnline';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { MAX_HEADER_FONT_SCALE, spacing } from '../../theme';
import { shiftDate } from '../../utils/localDate';
import SnapshotList from '../shares/snapshot/SnapshotList';
import findVisibleNameWord from './findVisibleNameWord';
import HiddenWordsSheet from './HiddenWordsSheet';
import OfflineNotice from './OfflineNotice';
import requireDraftDiary from './requireDraftDiary';
import useCreateShare from './useCreateShare';
import useHiddenWords from './useHiddenWords';
import useShareDraft from './useShareDraft';
import useSharePreview from './useSharePreview';

const text = strings.shares.builder;

function PreviewNotice({ preview: { snapshot, hiddenNameCount }, name }) {
  const visibleNameWord = findVisibleNameWord(snapshot, name);
  // A diary can be named with an initial while its entries hold the whole name.
  const isNameMissing = !snapshot.name && hiddenNameCount === 0 && !visibleNameWord;
  const sentences = [
    text.exactly[snapshot.type],
    hiddenNameCount > 0 && text.hiddenNameCount(name, hiddenNameCount),
    isNameMissing && text.noNameFound(name),
    visibleNameWord ? text.visibleName(visibleNameWord) : text.tapToHide,
  ];
  return <Notice icon="eye" message={sentences.filter(Boolean).join(' ')} />;
}

function PreviewPlaceholder({ isLoading }) {
  const { colors } = useAppearance();
  return isLoading ? (
    <View style={styles.placeholder}>
      <ActivityIndicator size="large" color={colors.accent} />
      <Typography color="caption">{text.loadingPreview}</Typography>
    </View>
  ) : (
    <ScreenBody>
      <EmptyState icon="eye" title={text.noPreviewTitle} message={text.noPreviewMessage} />
    </ScreenBody>
  );
}

function SharePreviewScreen() {
  const openSheet = useOpenSheet();
  const isOnline = useIsOnline();
  const today = useToday();
  const { draft, relationship } = useShareDraft();
  const { hiddenWords, hideWord } = useHiddenWords();
  const { preview, error, isLoading, createRequest, reloadPreview } = useSharePreview(draft);
  const { createLink, isCreating, createError } = useCreateShare({
    onPreviewChanged: reloadPreview,
  });
  if (draft.entryIds.length === 0) {
    return <MissingRecordScreen title={text.noSelectionTitle} message={text.noSelectionMessage} />;
  }

  return (
    <Screen>
      <ScreenHeader title={text.preview} subtitle={text.step(4, strings.shares.type[draft.type])}>
        <Pill
          icon="eye-off"
          maxFontScale={MAX_HEADER_FONT_SCALE}
          label={text.hiddenWordsShort(hiddenWords.length)}
          aria-label={text.hiddenWords(hiddenWords.length)}
          disabled={isCreating}
          onPress={() => openSheet(HiddenWordsSheet)}
        />
      </ScreenHeader>
      {preview ? (
        <SnapshotList
          snapshot={preview.snapshot}
          creationDate={today}
          expiryDate={shiftDate(today, draft.expiresInDays)}
          header={<PreviewNotice preview={preview} name={relationship.name} />}
          onPressWord={isCreating ? undefined : hideWord}
        />
      ) : (
        <PreviewPlaceholder isLoading={isLoading} />
      )}
      <ScreenFooter>
        <OfflineNotice />
        {error?.code === 'not_found' ? (
          <Notice variant="error" message={text.missingEntry} />
        ) : (
          <ErrorNotice error={error} onRetry={reloadPreview} />
        )}
        <ErrorNotice error={createError} />
        <Typography variant="caption" color="caption" isCentered>
          {text.expiryNote(draft.expiresInDays)}
        </Typography>
        <Button
          icon="link"
          label={text.create}
          isBusy={isCreating || (isLoading && Boolean(preview))}
          disabled={!createRequest || !isOnline}
          onPress={() => createLink(createRequest)}
        />
      </ScreenFooter>
    </Screen>
  );
}

export default requireDraftDiary(SharePreviewScreen);

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
