// Its parts, since the package's index brings an editor, a syntax highlighter and a 1.3 MB icon font.
import AstRenderer from '@ronradtke/react-native-markdown-display/dist/lib/view/AstRenderer';
import { createMarkdownIt } from '@ronradtke/react-native-markdown-display/dist/lib/view/createMarkdownIt';
import parser from '@ronradtke/react-native-markdown-display/dist/lib/view/parser';
import type { RenderRule, RenderRules } from '@ronradtke/react-native-markdown-display/dist/lib/view/types';
import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';

/** These stay as the characters that were written, so that a reply can neither fetch nor open anything. */
const LEFT_AS_TEXT = [
  'image',
  'link',
  'autolink',
  'reference',
  'table',
  'code',
  'fence',
  'backticks',
  'strikethrough',
  'blockquote',
  'hr',
];

const markdownIt = createMarkdownIt({ typographer: false }).disable(LEFT_AS_TEXT);

const passThrough: RenderRule = ({ key }, children) => <Fragment key={key}>{children}</Fragment>;
const lineBreak: RenderRule = () => '\n';

const heading: RenderRule = ({ key }, children) => (
  <Text key={key} variant="title" level={2}>
    {children}
  </Text>
);

const list: RenderRule = ({ key }, children) => (
  <Stack key={key} gap="xs" role="list">
    {children}
  </Stack>
);

const rules: RenderRules = {
  body: passThrough,
  paragraph: passThrough,
  inline: passThrough,
  text: ({ content }) => content,
  softbreak: lineBreak,
  hardbreak: lineBreak,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  bullet_list: list,
  ordered_list: list,
  textgroup: ({ key }, children, [parent]) =>
    parent?.type.startsWith('heading') ? (
      <Fragment key={key}>{children}</Fragment>
    ) : (
      <Text key={key} selectable>
        {children}
      </Text>
    ),
  strong: ({ key }, children) => (
    <Text key={key} weight="700">
      {children}
    </Text>
  ),
  em: ({ key }, children) => (
    <Text key={key} style={styles.emphasis}>
      {children}
    </Text>
  ),
  list_item: ({ key, index }, children, [parent]) => (
    <Inline key={key} role="listitem" style={styles.item}>
      <Text aria-hidden>
        {parent?.type === 'ordered_list' ? `${Number(parent.attributes.start ?? 1) + index}.` : '•'}
      </Text>
      <Stack grow gap="xs">
        {children}
      </Stack>
    </Inline>
  ),
};

const renderer = new AstRenderer(rules, {});

/** Headings, lists and emphasis, in the app's own type. */
export const Markdown = memo(function Markdown({ children }: { children: string }): ReactNode {
  return parser(children, renderer.render, markdownIt);
});

const styles = StyleSheet.create({
  emphasis: { fontStyle: 'italic' },
  item: { alignItems: 'flex-start' },
});
