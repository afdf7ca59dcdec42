import type { Choice } from '@sikka/contract/vocabulary';
import { commaList } from '../../language/phrasebook';

interface Country {
  adjectives: string[];
  /** European by default. */
  regionalSpecs?: Choice<'regionalSpecs'>;
  /** The most traded, in the catalogue's spelling. Asking for the country chooses these. */
  makes: string[];
  /** Excluding the country also excludes these. */
  rareMakes: string[];
}

const europeanCountries = {
  germany: {
    adjectives: ['german', 'الماني, المانية'],
    makes: commaList('Mercedes-Benz, BMW, Porsche, Audi, Volkswagen, Opel'),
    rareMakes: ['Smart'],
  },
  britain: {
    adjectives: ['british', 'بريطاني, بريطانية'],
    makes: commaList('Land Rover, MINI, Jaguar, Rolls-Royce, Bentley, Aston Martin, McLaren'),
    rareMakes: commaList('Lotus, Ineos, Morgan, Caterham, Triumph, Austin-Healey'),
  },
  italy: {
    adjectives: ['italian', 'ايطالي, ايطالية'],
    makes: commaList('Ferrari, Lamborghini, Maserati, Alfa Romeo, Fiat'),
    rareMakes: commaList('Abarth, Lancia, Pagani, Iveco'),
  },
  france: {
    adjectives: ['french', 'فرنسي, فرنسية'],
    makes: commaList('Renault, Peugeot, Citroen'),
    rareMakes: commaList('DS, Alpine, Bugatti'),
  },
  sweden: {
    adjectives: ['swedish', 'سويدي, سويدية'],
    makes: ['Volvo'],
    rareMakes: commaList('Polestar, Saab, Koenigsegg, Scania'),
  },
};

export const countries: Record<string, Country> = {
  japan: {
    adjectives: ['japanese', 'ياباني, يابانية'],
    regionalSpecs: 'japanese',
    makes: commaList(
      'Toyota, Nissan, Lexus, Mitsubishi, Honda, Infiniti, Mazda, Suzuki, Subaru, Isuzu',
    ),
    rareMakes: commaList('Daihatsu, Acura, Hino, UD Trucks, Scion, Datsun'),
  },
  korea: {
    adjectives: ['korean', 'كوري, كورية'],
    regionalSpecs: 'korean',
    makes: commaList('Hyundai, Kia, Genesis, SsangYong'),
    rareMakes: ['Daewoo'],
  },
  usa: {
    adjectives: ['american', 'امريكي, امريكية, اميركي'],
    regionalSpecs: 'american',
    makes: commaList('Ford, Chevrolet, Jeep, Dodge, GMC, Tesla, Cadillac, Lincoln, Ram, Chrysler'),
    rareMakes: commaList('Hummer, Lucid, Buick, Mercury, Rivian, Pontiac, Oldsmobile, Plymouth'),
  },
  china: {
    adjectives: ['chinese, china', 'صيني, صينية, الصين'],
    regionalSpecs: 'chinese',
    makes: commaList(
      'MG, Jetour, Geely, Changan, Chery, BYD, Haval, GAC, Tank, Hongqi, Exeed, BAIC',
    ),
    rareMakes: commaList(
      'JAC, Bestune, Omoda, Jaecoo, Zeekr, Great Wall, Lynk & Co, Xpeng, Nio, Li Auto, Xiaomi, Rox',
      'Dongfeng, Maxus, Soueast, Kaiyi, Foton, Sinotruk, King Long, Yutong, JMC, DFSK, ZX Auto, ZNA',
      'Jinbei, Wuling, Avatr, Deepal, Denza, Yangwang, Voyah, Aito, Seres, Leapmotor, IM Motors',
      'Aion, Neta, HiPhi, Skywell, Forthing, BAW, Wey, Ora, Roewe, Livan, Lifan, Brilliance, Zotye',
    ),
  },
  ...europeanCountries,
  europe: {
    adjectives: ['european', 'اوروبي, اوروبية, اوربي'],
    makes: Object.values(europeanCountries).flatMap(country => country.makes),
    rareMakes: [
      ...Object.values(europeanCountries).flatMap(country => country.rareMakes),
      ...commaList('Skoda, Seat, Cupra, Dacia'),
    ],
  },
};
