import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '@/components/feedback/toast';
import { CheckRow, ListRow, ListSection } from '@/components/List';
import { Sheet } from '@/components/Sheet';
import { LANGUAGE_CODES, LANGUAGES, type Language } from '@/locales/languages';
import { chooseLanguage, chosenLanguage, deviceLanguage } from '@/services/language';

export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = chosenLanguage.useValue();
  const title = t('settings.language.title');
  function choose(choice: Language | null): void {
    setOpen(false);
    chooseLanguage(choice).catch(toastFailure('load a language', t('settings.language.notLoaded')));
  }
  return (
    <>
      <ListRow
        icon={Languages}
        title={title}
        value={LANGUAGES[i18n.language as Language].name}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <ListSection className="bg-fill">
          {[null, ...LANGUAGE_CODES].map((choice) => (
            <CheckRow
              key={choice ?? 'device'}
              single
              title={choice ? LANGUAGES[choice].name : t('settings.language.ofDevice')}
              description={choice ? undefined : LANGUAGES[deviceLanguage()].name}
              checked={choice === chosen}
              onChange={() => choose(choice)}
            />
          ))}
        </ListSection>
      </Sheet>
    </>
  );
}
