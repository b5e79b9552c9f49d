import { t } from '@care-binder/core/i18n';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fact } from '@/components/Fact';
import { Icon, type IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { colors, column, space } from '@/constants/theme';
import { loadTypeface } from '@/platform/typeface';

import { resumeHere } from './tab.web';
import { unsavedText } from './unsavedText.web';

export function InsecurePage(): ReactElement {
  const local = new URL(location.origin);
  local.hostname = 'localhost';
  return (
    <ShellPage
      icon="lock"
      title={t('shell.insecure.title')}
      body={t('shell.insecure.body', { address: location.origin })}
    >
      <Notice tone="info" text={t('shell.insecure.hint', { address: local.origin })} />
    </ShellPage>
  );
}

export function WaitingPage(): ReactElement {
  return <ShellPage icon="clock" title={t('shell.waiting.title')} body={t('shell.waiting.body')} />;
}

export function ParkedPage(): ReactElement {
  const [unsaved] = useState(unsavedText);

  // Coming back to the tab is asking for it, unless there is something here to read first.
  useEffect(() => {
    if (unsaved.length > 0) return;
    const resumeIfShown = (): void => void (document.hidden || resumeHere());
    document.addEventListener('visibilitychange', resumeIfShown);
    return () => document.removeEventListener('visibilitychange', resumeIfShown);
  }, [unsaved]);

  return (
    <ShellPage icon="copy" title={t('shell.parked.title')} body={t('shell.parked.body')}>
      {unsaved.length > 0 && (
        <Card>
          <Notice text={t('shell.parked.unsaved')} />
          {unsaved.map(({ label, text }, index) => (
            <Fact key={index} label={label} value={text} />
          ))}
        </Card>
      )}
      <Button label={t('shell.parked.resume')} onPress={resumeHere} />
    </ShellPage>
  );
}

interface ShellPageProps {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

function ShellPage({ icon, title, body, children }: ShellPageProps): ReactElement {
  useEffect(() => void loadTypeface(), []);
  return (
    <ScrollView role="main" tabIndex={0} style={styles.page} contentContainerStyle={styles.content}>
      <Icon name={icon} size={40} />
      <Text variant="heading" level={1}>
        {title}
      </Text>
      <Text variant="reading">{body}</Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { ...column, maxWidth: 480, flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.xxl },
});
