import { memo } from 'react';

import Typography from '../../components/Typography';
import { strings } from '../../i18n';
import { CompanionBubble } from './Bubbles';
import layOutReply from './layOutReply';
import QuoteCard from './QuoteCard';

const BLANK_TEXTS = {
  quote: strings.reflection.deletedEntryInline,
  response: strings.reflection.deletedResponseInline,
};

function renderBlock({ type, segments, showsDate }, index) {
  if (type === 'card') {
    const [{ entryId, text }] = segments;
    const unquotedText = text.replace(/^“|”$/g, '');
    return <QuoteCard key={index} entryId={entryId} text={unquotedText} showsDate={showsDate} />;
  }
  return (
    <Typography key={index} selectable variant={type === 'question' ? 'bodyStrong' : 'body'}>
      {segments.map((segment) => segment.text || BLANK_TEXTS[segment.type]).join('')}
    </Typography>
  );
}

function ReplyBubble({ reply }) {
  return <CompanionBubble>{layOutReply(reply.segments).map(renderBlock)}</CompanionBubble>;
}

export default memo(ReplyBubble);
