import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Notice from '../../components/Notice';
import SupportCard from '../../components/support/SupportCard';
import { useOpenSheet } from '../../context/SheetContext';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFooterClearance from '../../hooks/useFooterClearance';
import useFreeSessionsLeft from '../../hooks/useFreeSessionsLeft';
import useIsOnline from '../../hooks/useIsOnline';
import { strings } from '../../i18n';
import { createStyleHook, spacing } from '../../theme';
import { detectCrisis, isCrisisEntry } from '../../utils/crisis';
import PaywallSheet from '../subscription/PaywallSheet';
import Composer from './Composer';
import Conversation from './Conversation';
import EndedFooter from './EndedFooter';
import Introduction from './Introduction';
import OutgoingMessage from './OutgoingMessage';
import QuoteCard from './QuoteCard';
import SendingNotice from './SendingNotice';
import useMessageSender from './useMessageSender';
import useOrigin from './useOrigin';

const NO_TURNS = [];

/** The conversation or its introduction, above the composer. `view` is a useViewedReflection. */
export default function ReflectionBody({ relationship, params, view, openers }) {
  const { reflection, hasEnded } = view;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const measureFooter = useFooterClearance();
  const openSheet = useOpenSheet();
  const isOnline = useIsOnline();
  const isAtLimit = useFreeSessionsLeft() === 0 && !view.hasOpenReflection;
  const origin = useOrigin(params);
  const { entry, seededShareId } = origin;
  const sender = useMessageSender({
    relationshipId: relationship.id,
    sessionId: reflection?.id,
    isAtLimit,
    onDelivered: origin.clearOrigin,
  });
  const turns = reflection?.turns ?? NO_TURNS;
  const lastReply = turns.at(-1)?.reply;
  const outgoing = hasEnded ? null : sender.outgoing;
  const isAboutCrisis = Boolean(entry) && isCrisisEntry(entry);
  const isEntrySupportDue = isAboutCrisis && (isAtLimit || !isOnline);
  const isSupportDue = Boolean(sender.crisisKind || isEntrySupportDue);
  // A stored reply is not announced, so that opening a reflection does not read the diary aloud.
  const [initialReplyId] = useState(lastReply?.id);
  useAnnouncement(lastReply?.id === initialReplyId ? undefined : lastReply?.text);

  function offerSubscription() {
    if (isAtLimit && isOnline && !isSupportDue) openSheet(PaywallSheet);
  }

  const handleArrival = useEffectEvent(() => !reflection && offerSubscription());
  useEffect(() => {
    handleArrival();
  }, []);

  function sendText(text) {
    origin.clearOpener();
    sender.sendText(text, { entryId: entry?.id, seededShareId });
  }

  const originCard = (
    <>
      {entry && (
        <QuoteCard
          entryId={entry.id}
          text={entry.text}
          caption={strings.reflection.aboutEntry}
          numberOfLines={3}
        />
      )}
      {seededShareId && <Notice icon="people" message={strings.reflection.aboutResponses} />}
    </>
  );
  const composerText = sender.text || origin.opener || '';
  const replySuggestions = reflection && (origin.suggestions ?? lastReply.suggestedReplies);

  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.body}
    >
      {reflection || outgoing || isSupportDue ? (
        <Conversation
          turns={turns}
          trailingSupportCard={
            isSupportDue && (
              <SupportCard crisisKind={sender.crisisKind ?? detectCrisis(entry.text)} />
            )
          }
          scrollKey={outgoing?.messageId ?? sender.crisisKind}
        >
          {originCard}
          {outgoing && <OutgoingMessage sender={sender} />}
        </Conversation>
      ) : (
        <Introduction
          relationship={relationship}
          openers={composerText ? [] : (origin.suggestions ?? openers)}
          onSend={sendText}
        >
          {originCard}
        </Introduction>
      )}
      <View
        onLayout={measureFooter}
        style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
      >
        {hasEnded ? (
          <EndedFooter
            hasOpenReflection={view.hasOpenReflection}
            onContinue={() => {
              view.showCurrent();
              offerSubscription();
            }}
          />
        ) : (
          <>
            <SendingNotice isNewSession={!reflection && !sender.isSending} />
            <Composer
              text={composerText}
              suggestions={(isOnline && !outgoing && replySuggestions) || []}
              hasSupportLink={isAboutCrisis || lastReply?.isCrisis}
              error={sender.inputError}
              isBusy={sender.isSending}
              onChangeText={(text) => {
                origin.clearOpener();
                sender.changeText(text);
              }}
              onSend={sendText}
            />
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
