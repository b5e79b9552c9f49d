import { t } from '@care-binder/core/i18n';
import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmergencyBanner } from './EmergencyBanner';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

/** Keeps a fault in one screen from taking the others, Emergency among them, with it. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen header={<Header title={t('common.appName')} />} pinned={<EmergencyBanner />}>
        <EmptyState icon="alert-circle" title={t('common.crashed')} hint={t('common.loadFailedHint')}>
          <Button label={t('common.retry')} onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
