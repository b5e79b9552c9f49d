import { compareVersions, type ConflictSides, type MarkedText } from '@care-binder/core/conflicts';
import { formatMoment, keepAmountsWholeAcross } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, SectionLabel } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';
import { View } from '@/platform/primitives';
import { useSettings } from '@/stores/settings';

function Pair({ children: [left, right] }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View style={styles.pair}>
      <View style={styles.side}>{left}</View>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

function Heading({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <>
      <Text variant="title">{title}</Text>
      <Text variant="caption">{detail}</Text>
    </>
  );
}

/** The label is repeated on each side, so that a screen reader says whose value it is. */
function Value(props: { label: string; side: string; text?: MarkedText; absent: string }): ReactElement {
  const { label, side, text, absent } = props;
  const [before, changed, after] = keepAmountsWholeAcross(text ? [text.before, text.changed, text.after] : []);
  return (
    <>
      <Text variant="caption" aria-label={t('sync.named', { kind: side, title: label })} role="heading" aria-level={3}>
        {label}
      </Text>
      {text ? (
        <Text selectable>
          {before}
          <Text weight="800" color="attention" style={styles.marked}>
            {changed}
          </Text>
          {after}
        </Text>
      ) : (
        <Text color="muted">{absent}</Text>
      )}
    </>
  );
}

/** What differs, side by side with the changed words marked; the choices; and then what the two versions share. */
export function Versions({ sides, children }: { sides: ConflictSides; children: ReactNode }): ReactElement {
  const homeCountry = useSettings((settings) => settings.homeCountry);
  const { conflict, current, lost } = sides;
  if (lost === 'unreadable')
    return (
      <>
        <Notice text={t('sync.conflict.unreadable')} />
        {children}
      </>
    );

  const { differing, shared, differsUnseen } = compareVersions(current, lost === 'deleted' ? null : lost, homeCountry);
  const deleted = t('sync.conflict.deleted');
  const empty = t('sync.conflict.empty');
  const left = { side: t('sync.conflict.current'), absent: current ? empty : deleted };
  const right = { side: t('sync.conflict.lost'), absent: lost === 'deleted' ? deleted : empty };
  return (
    <>
      <SectionLabel>{t('sync.conflict.differs')}</SectionLabel>
      <Card flush>
        <Pair>
          <Heading title={left.side} detail={current ? formatMoment(current.updatedAt) : deleted} />
          <Heading title={right.side} detail={formatMoment(conflict.data.lostAt)} />
        </Pair>
        {differing.map(({ name, label, current: currentText, lost: lostText }) => (
          <View key={name} style={styles.divided}>
            <Pair>
              <Value label={label} text={currentText} {...left} />
              <Value label={label} text={lostText} {...right} />
            </Pair>
          </View>
        ))}
      </Card>
      {differsUnseen && <Notice tone="info" text={t('sync.conflict.hidden')} />}
      {differing.length === 0 && !differsUnseen && <Notice tone="info" text={t('sync.conflict.same')} />}
      {children}
      {shared.length > 0 && (
        <>
          <SectionLabel>{t('sync.conflict.shared')}</SectionLabel>
          <Card>
            <Stack>
              {shared.map(({ name, label, value }) => (
                <Fact key={name} label={label} value={value} />
              ))}
            </Stack>
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  side: { flex: 1, padding: space.md },
  right: { borderLeftWidth: 1, borderColor: colors.hairline },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  marked: { backgroundColor: colors.attentionGround },
});
