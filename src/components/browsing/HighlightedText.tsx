import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { TextSpan } from '@/domain/browsing/highlights';

interface HighlightedTextProps {
  spans: TextSpan[];
}

/** Goes inside an `AppText`. A match keeps its font, because a change would unjoin Arabic letters. */
export function HighlightedText({ spans }: HighlightedTextProps): ReactElement {
  return (
    <>
      {spans.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" className="bg-primaryContainer text-level">
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </>
  );
}
