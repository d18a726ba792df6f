import { useState } from 'react';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SectionHeading from '../../components/SectionHeading';
import { strings } from '../../i18n';
import PatternCard from './PatternCard';

const text = strings.patterns;
const COLLAPSED_CARD_COUNT = 4;

export default function PatternsSection({ summary, onOpenEntries }) {
  const { patterns, range, windowDays } = summary;
  const [isExpanded, setIsExpanded] = useState(false);
  const extraCount = patterns.length - COLLAPSED_CARD_COUNT;
  return (
    <>
      <SectionHeading>{text.patternsHeading}</SectionHeading>
      {patterns.length === 0 && <Notice icon="repeat" message={text.noPatterns} />}
      {(isExpanded ? patterns : patterns.slice(0, COLLAPSED_CARD_COUNT)).map((pattern) => (
        <PatternCard
          key={`${pattern.dimension} ${pattern.kind}`}
          pattern={pattern}
          range={range}
          windowDays={windowDays}
          onOpenEntries={onOpenEntries}
        />
      ))}
      {extraCount > 0 && (
        <Button
          variant="link"
          label={isExpanded ? text.showFewerPatterns : text.showMorePatterns(extraCount)}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
