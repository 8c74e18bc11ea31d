import { Fragment } from 'react';
import { Text as NativeText, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/Text';
import { getDirection } from '@/epub/language';

import { markdownParser } from './markdown';

const renderChildren: RenderFunction = ({ key }, children) => (
  <Fragment key={key}>{children}</Fragment>
);
const renderBlocks: RenderFunction = ({ key }, children) => (
  <View key={key} className="gap-2">
    {children}
  </View>
);

function createRules(writingDirection: 'ltr' | 'rtl'): RenderRules {
  const isRtl = writingDirection === 'rtl';
  return {
    body: renderBlocks,
    bullet_list: renderBlocks,
    ordered_list: renderBlocks,
    paragraph: renderChildren,
    link: renderChildren,
    blocklink: () => null,
    image: () => null,
    html_inline: () => null,
    softbreak: () => ' ',
    hardbreak: () => null,
    text: ({ content }) => content,
    textgroup: ({ key }, children) => (
      <Text
        key={key}
        variant="prose"
        style={{ writingDirection, textAlign: isRtl ? 'right' : 'left' }}
      >
        {children}
      </Text>
    ),
    strong: ({ key }, children) => (
      <NativeText key={key} className="font-serif-bold">
        {children}
      </NativeText>
    ),
    em: ({ key }, children) => (
      <NativeText key={key} className="font-serif-italic">
        {children}
      </NativeText>
    ),
    list_item: ({ key }, children) => (
      <View key={key} className={isRtl ? 'flex-row-reverse gap-2.5' : 'flex-row gap-2.5'}>
        <Text aria-hidden variant="prose" className="text-ai">
          •
        </Text>
        <View className="flex-1 gap-2">{children}</View>
      </View>
    ),
  };
}

const RULES_BY_DIRECTION = { ltr: createRules('ltr'), rtl: createRules('rtl') };

/** Renders model output, which is untrusted, without links, images or HTML. */
export function ModelText({ markdown, language }: { markdown: string; language: string }) {
  return (
    <Markdown markdownit={markdownParser} rules={RULES_BY_DIRECTION[getDirection(language)]}>
      {markdown}
    </Markdown>
  );
}
