import { smsLength, type RenderedMessage, type RenderedText, type Template } from '@meters/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Body, Muted, Strong } from '@/components/Text';

const highlighted = ({ parts }: RenderedText): (ReactElement | string)[] =>
  parts.map(({ text, unknown }, index) =>
    unknown ? (
      <Text key={index} className="bg-warning/15 font-semibold text-warning-text underline">
        {text}
      </Text>
    ) : (
      text
    ),
  );

function SegmentCount({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const { segments, wideCharacter } = useMemo(() => smsLength(text), [text]);
  if (segments < 2) return null;
  return (
    <Muted className="px-1">
      {t('templates.preview.segments', { count: segments })}
      {wideCharacter !== null && ` ${t('templates.preview.wide', { character: wideCharacter })}`}
    </Muted>
  );
}

interface MessagePreviewProps {
  channel: Template['channel'];
  message: RenderedMessage;
  subtitle?: string;
}

export function MessagePreview({ channel, message, subtitle }: MessagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { subject, body, unknown, incomplete } = message;
  const reasons = incomplete.flatMap(({ ledger, entry: { status } }) =>
    status === 'baseline' || status === 'priced'
      ? []
      : t(`templates.preview.why.${status}`, { meter: ledger.meter.name }),
  );
  return (
    <Card title={t('templates.preview.title')} subtitle={subtitle} className="gap-3">
      <View className="gap-2 rounded-2xl bg-fill p-3">
        {subject.text !== '' && <Strong selectable>{highlighted(subject)}</Strong>}
        <Body selectable>{highlighted(body)}</Body>
      </View>
      {channel === 'sms' && <SegmentCount text={body.text} />}
      {unknown.length > 0 && (
        <Notice kind="warning" text={t('templates.preview.unknown', { tags: unknown.join(' ') })} />
      )}
      {reasons.length > 0 && (
        <Notice kind="warning" title={t('templates.preview.incomplete')} text={reasons.join('\n')} />
      )}
    </Card>
  );
}
