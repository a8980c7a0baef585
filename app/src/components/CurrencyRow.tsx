import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { currencyName } from '@/lib/format';
import { CURRENCIES, REGION_CURRENCY } from '@/lib/region';
import { SearchBox } from './fields/SearchBox';
import { CheckRow, ListRow, ListSection } from './List';
import { Sheet } from './Sheet';
import { Muted } from './Text';

const COMMON = [REGION_CURRENCY, 'EUR', 'USD', 'GBP', 'CHF', 'CZK', 'PLN', 'UAH', 'CAD', 'AUD', 'INR'];
const MOST_SHOWN = 12;

interface CurrencyRowProps {
  value: string;
  onChange: (currency: string) => void;
}

function CurrencyList({ value, onChange }: CurrencyRowProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toUpperCase();
  const found = wanted
    ? CURRENCIES.filter((code) => `${code} ${currencyName(code)}`.toUpperCase().includes(wanted))
    : [...new Set([value, ...COMMON])];
  return (
    <>
      <SearchBox label={t('settings.searchCurrency')} value={search} onChange={setSearch} />
      {found.length === 0 && <Muted className="text-center">{t('settings.noCurrency')}</Muted>}
      <ListSection className="bg-fill">
        {found.slice(0, MOST_SHOWN).map((code) => (
          <CheckRow
            key={code}
            single
            title={code}
            description={currencyName(code)}
            checked={code === value}
            onChange={() => onChange(code)}
          />
        ))}
      </ListSection>
    </>
  );
}

export function CurrencyRow({ value, onChange }: CurrencyRowProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  function choose(currency: string): void {
    setOpen(false);
    onChange(currency);
  }
  return (
    <>
      <ListRow icon={Coins} title={t('settings.currency')} value={value} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('settings.currency')}
        subtitle={t('settings.currencyNote')}
      >
        <CurrencyList value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
