import { glossary, termScopes } from '../../server/src/language/glossary';
import { testModels } from '../support/models';

const PATROL = [{ name: 'Patrol', nameAr: 'باترول', aliases: ['بترول'] }];

const models = testModels();
beforeEach(() => {
  models.reset();
});

const translate = (text, to = 'en') => models.translator.translate({ text, names: PATROL }, to);

test('every scope in the glossary is one that translation knows', () => {
  expect(glossary.filter(({ scope }) => scope && !termScopes.includes(scope))).toEqual([]);
});

describe('fixed wording', () => {
  test.each([
    ['a prefix and a suffix', 'مكينتها وقيرها شرط', 'Engine and gearbox guaranteed'],
    ['a stretched spelling', 'خليـــجي، قير عاااادي', 'GCC specs, manual gearbox'],
    ['adjectives', 'شطب صغير بالقزازه', 'Small crack in the glass'],
    ['a compound noun', 'غيرت زيت المكينة', 'Replaced engine oil'],
    ['a dual', 'بابين مصبوغين', 'Two doors repainted'],
    ['a negated verb', 'القير ماينتع', 'Gearbox does not jerk'],
    ['an Egyptian negation', 'مابتسخنش', 'Does not overheat'],
    ['a negated claim', 'مب صبغ وكاله', 'Not original paint'],
    ['a qualified denial', 'بدون حوادث قوية', 'No serious accidents'],
    ['a denied list', 'بدون صبغ او حوادث', 'No repainting or accidents'],
    ['a list of attached denials', 'لارش ولاصدا', 'No respray and no rust'],
    ['an exception to a denial', 'مافيه الا رش', 'It only has respray'],
    ['a denial with the letters of an exception', 'مافيها لا رش', 'No respray'],
    ['a regional negator', 'مهيب مصبوغه', 'Not repainted'],
    ['an abbreviated negation', 'القير م ينتع', 'Gearbox does not jerk'],
    ['a negated passive', 'لم يتم رشها', 'Not resprayed'],
    ['"no longer"', 'الفتحه ماعاد تشتغل', 'Sunroof does not work'],
    ['a repaint by the dealer', 'صبغ بالوكاله', 'Repainted at the dealer'],
    ['"and the" between the words of a term', 'فيه تهريب والزيت جديد', 'Has leak, and new oil'],
    ['a doubled vowel', 'الشاص مضرووب', 'Chassis damaged'],
    ['ظ for ض', 'الصدام مظروب', 'Bumper damaged'],
    ['ت for ة', 'طرمبت بنزين خربانه', 'Fuel pump out of order'],
    ['"no" as an answer', 'لا خليجي', 'No, GCC specs'],
    ['a run-on', 'بدون صبغ حادث خفيف مالك اول', 'No repainting, slight accident, first owner'],
    ['haggling', 'اخر كم؟', 'What is your lowest price?'],
    ['thousands', 'ماشي ٨٥ ألف، مطلوب ١٢٠٬٠٠٠', 'Mileage 85,000, asking price 120,000'],
    ['a redundant "thousand"', 'مطلوب 176000 الف', 'Asking price 176,000'],
    ['an amount in words', 'دفعة عشرة الاف', 'Down payment 10,000'],
    ["the ad's own model", 'الباترول وارد امريكا', 'Patrol US import'],
  ])('%s in Arabic needs no model', async (_, source, expected) => {
    expect(await translate(source)).toEqual({ text: expected });
  });

  test.each([
    ['0% DP. 1,450 pm', '0% دفعة أولى. 1,450 شهريا'],
    ['VIN JTDBR32AC50000001', 'رقم الهيكل JTDBR32AC50000001'],
    ['No Repaint Minor Accident Leather Seats', 'بدون إعادة طلاء، حادث بسيط، مقاعد جلد'],
  ])('the English shorthand "%s" needs no model', async (source, expected) => {
    expect(await translate(source, 'ar')).toEqual({ text: expected });
  });

  test('a long run-on is not cut between a verb and its negation', async () => {
    const { text } = await translate(`${'خليجي '.repeat(33)}ما يسخن`);
    expect(text).toMatch(/does not overheat$/i);
  });

  test('a term that the model drops is kept', async () => {
    models.answer = () => 'yesterday';
    expect(await translate('امس تهريب زيت')).toEqual({ text: 'Yesterday oil leak' });
  });
});

describe("the model's input", () => {
  test.each([
    ['dialect is standard Arabic', 'ابا الموتر باجر', 'أريد السيارة غدا'],
    ['ما before a known verb is لا', 'مااقدر', 'لا أستطيع'],
    ['ما after a conjunction is no negation', 'بعد ما اشوفها', 'بعد أن أراها'],
    ['a word for mileage needs a figure', 'ماشي', 'ماشي'],
    ['ولا in a question is "or"', 'اليوم ولا باجر؟', 'اليوم أو غدا؟'],
    ['"first" is not "or not"', 'أولا', 'أولا'],
    ['petrol is not a Patrol', 'بترول', 'بنزين'],
  ])('%s', async (_, source, expected) => {
    await translate(source);
    expect(models.batches[0].sentences).toEqual([expected]);
  });

  test.each(['Come at 5 pm', 'Come at 530 pm'])('"%s" is not a monthly payment', async source => {
    expect(await translate(source, 'ar')).toEqual({ text: `AR«${source}»` });
  });
});

describe("the check of the model's output", () => {
  test.each([
    ['loses a negation', 'ما سافرت فيها', 'I travelled in it'],
    ['loses an attached negation', 'ماسافرت فيها', 'I travelled in it'],
    ['loses a negation attached to a noun', 'لاضجيج', 'Noise'],
    ['loses a negation that starts like a name', 'ماهربت منها', 'I fled from it'],
    ['loses an Egyptian negation', 'مسافرتش فيها', 'I travelled in it'],
    ['loses one of two negations', 'لم أسافر لأني لا أقود', 'I did not travel as I drive'],
    ['adds a negation', 'سافرت فيها', "I didn't travel in it"],
    ['loses a number', 'سافرت فيها 3 مرات', 'I travelled in it at times'],
    ['changes a number', 'سافرت فيها 3 مرات', 'I travelled in it 30 times'],
    ['adds a number', 'سافرت فيها', 'I travelled 500 in it'],
  ])('a clause that %s is left as written', async (_, source, output) => {
    models.answer = () => output;
    const { parts } = await translate(`صبغ وكالة، ${source}`);
    expect(parts).toEqual([
      { text: 'Original paint, ', isTranslated: true },
      { text: source, isTranslated: false },
    ]);
  });

  test.each([
    ['a kept negation', 'ما سافرت فيها', 'I never travelled in it'],
    ['"or" for a repeated negation', 'لا أدخن ولا أسرع', 'I do not smoke or speed'],
    ['a blessing with ما', 'جميلة ما شاء الله', 'Beautiful'],
    ['a noun that starts with ما', 'أنا مالكها', 'I own it'],
    ['a number in words', 'سافرت فيها 3 مرات', 'I travelled in it three times'],
  ])('%s passes', async (_, source, output) => {
    models.answer = () => output;
    expect(await translate(source)).toEqual({ text: output });
  });

  test('an admission is translated although the rest of its run-on fails', async () => {
    models.answer = () => 'glass shines';
    const { parts } = await translate('فيها صدا والقزاز ما يلمع');
    expect(parts).toEqual([
      { text: 'Has rust, ', isTranslated: true },
      { text: 'والقزاز ما يلمع', isTranslated: false },
    ]);
  });

  test('a negation lost in the step from English leaves the original clause', async () => {
    models.answer = () => 'Перегревается';
    const { parts } = await translate('ما يسخن', 'ru');
    expect(parts).toEqual([{ text: 'ما يسخن', isTranslated: false }]);
  });
});
