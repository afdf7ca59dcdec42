import { themes } from '@sikka/contract/accounts';
import { languages, type Language } from '@sikka/contract/vocabulary';
import { Card, Field, Segmented, useConfirm } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useDevice } from '../../hooks/useServices';
import { i18n } from '../../i18n';
import { useWords } from '../../i18n/format';
import { preferencesChanged } from '../../store/preferences';

// Each in its own language, so that it can be found from the other.
const languageNames = { en: 'English', ar: 'العربية' };

export function AppearanceSettings() {
  const { t, format } = useWords();
  const { locale } = useDevice();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const chosenTheme = useAppSelector(state => state.preferences.theme);

  async function switchTo(language: Language) {
    dispatch(preferencesChanged({ language }));
    if (locale.applyDirection(language) === 'applied') return;
    const say = i18n.getFixedT(language);
    const question = {
      title: say('account.restartTitle'),
      text: say('account.restartIntro'),
      action: say('account.restart'),
    };
    if (await confirm(question)) await locale.restart();
  }

  return (
    <Card gap="lg">
      <Field label={t('account.language')}>
        <Segmented
          label={t('account.language')}
          options={languages}
          labelOf={language => languageNames[language]}
          value={format.language}
          onChange={switchTo}
        />
      </Field>
      <Field label={t('account.theme')}>
        <Segmented
          label={t('account.theme')}
          options={themes}
          labelOf={theme => t(`account.themes.${theme}`)}
          value={chosenTheme}
          onChange={theme => dispatch(preferencesChanged({ theme }))}
        />
      </Field>
    </Card>
  );
}
