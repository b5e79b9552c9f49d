import type { CountryCode } from '@care-binder/core/format';
import { t } from '@care-binder/core/i18n';
import { emergencyNumberOf } from '@care-binder/core/region';
import { fold } from '@care-binder/core/text';
import { useState, type ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { SearchInput } from '@/components/Input';
import { ListScreen } from '@/components/List';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useLeave } from '@/hooks/useLeave';
import { confirm } from '@/stores/confirm';
import { changeSettings, useSettings } from '@/stores/settings';

import { COUNTRY_CODES, countryName } from './countries';

function countriesMatching(typed: string, chosen: CountryCode): CountryCode[] {
  const wanted = fold(typed.trim());
  const orderOf = (code: CountryCode): string => (code === chosen ? '' : fold(countryName(code)));
  return COUNTRY_CODES.filter((code) => fold(code) === wanted || fold(countryName(code)).includes(wanted)).sort(
    (one, other) => (orderOf(one) < orderOf(other) ? -1 : 1),
  );
}

/** The number may have been set on purpose, so it never follows the country unasked. */
async function offerEmergencyNumber(country: CountryCode): Promise<void> {
  const number = emergencyNumberOf(country);
  const current = useSettings.getState().emergencyNumber;
  if (number === current) return;
  const shouldChange = await confirm({
    title: t('account.country.askNumber', { number }),
    message: t('account.country.askNumberWhy', { country: countryName(country), current }),
    confirmLabel: t('account.country.useNumber', { number }),
    cancelLabel: t('account.country.keepNumber', { number: current }),
  });
  if (shouldChange) await changeSettings({ emergencyNumber: number });
}

export function HomeCountryScreen(): ReactElement {
  const chosen = useSettings(({ homeCountry }) => homeCountry);
  const [typed, setTyped] = useState('');
  const leave = useLeave();

  async function choose(homeCountry: CountryCode): Promise<void> {
    leave();
    if (homeCountry === chosen) return;
    await changeSettings({ homeCountry });
    await offerEmergencyNumber(homeCountry);
  }

  return (
    <ListScreen
      header={<Header title={t('account.country.title')} />}
      pinned={<SearchInput label={t('account.country.search')} value={typed} onChangeText={setTyped} />}
      data={countriesMatching(typed, chosen)}
      keyExtractor={(code) => code}
      ListHeaderComponent={<Text variant="detail">{t('account.country.intro')}</Text>}
      ListEmptyComponent={<Text>{t('account.country.none')}</Text>}
      renderItem={({ item: code }) => (
        <Card flush>
          <Row
            title={countryName(code)}
            trailing={code === chosen && <Badge icon="check" label={t('account.country.chosen')} />}
            onPress={() => choose(code)}
          />
        </Card>
      )}
    />
  );
}
