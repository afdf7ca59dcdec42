import { type Localised, vocabulary } from '@sikka/contract/vocabulary';
import type { Coordinates } from '../../../../src/device/types';

interface Place extends Coordinates {
  name: Localised;
  /** The zoom from which there is room for the name. */
  fromZoom: number;
  isCity: boolean;
}

const city = (
  key: keyof typeof vocabulary.city,
  lat: number,
  lng: number,
  fromZoom = 0,
): Place => ({ name: vocabulary.city[key], lat, lng, fromZoom, isCity: true });

const area = (en: string, ar: string, lat: number, lng: number, fromZoom: number): Place => ({
  name: { en, ar },
  lat,
  lng,
  fromZoom,
  isCity: false,
});

export const places = [
  city('abuDhabi', 24.454, 54.377),
  city('dubai', 25.197, 55.274),
  city('alAin', 24.208, 55.745),
  city('rasAlKhaimah', 25.78, 55.96),
  city('fujairah', 25.129, 56.326),
  city('sharjah', 25.338, 55.412, 200),
  city('ajman', 25.405, 55.49, 450),
  city('ummAlQuwain', 25.52, 55.6, 200),
  area('Ruwais', 'الرويس', 24.09, 52.73, 0),
  area('Liwa', 'ليوا', 23.13, 53.78, 0),
  area('Madinat Zayed', 'مدينة زايد', 23.65, 53.7, 0),
  area('Hatta', 'حتا', 24.8, 56.12, 200),
  area('Jebel Ali', 'جبل علي', 24.99, 55.08, 200),
  area('Al Dhaid', 'الذيد', 25.288, 55.881, 200),
  area('Khor Fakkan', 'خورفكان', 25.339, 56.345, 200),
  area('Al Madam', 'المدام', 24.96, 55.78, 450),
  area('Ghantoot', 'غنتوت', 24.85, 54.88, 450),
  area('Mussafah', 'مصفح', 24.35, 54.51, 450),
  area('Al Shahama', 'الشهامة', 24.54, 54.68, 450),
  area('Dubai Marina', 'مرسى دبي', 25.075, 55.145, 450),
  area('Al Awir', 'العوير', 25.17, 55.545, 450),
  area('Silicon Oasis', 'واحة السيليكون', 25.12, 55.385, 450),
  area('Motor City', 'موتور سيتي', 25.046, 55.24, 900),
  area('Mirdif', 'مردف', 25.22, 55.42, 900),
  area('Deira', 'ديرة', 25.27, 55.33, 900),
  area('Al Quoz', 'القوز', 25.135, 55.235, 900),
  area('Khalifa City', 'مدينة خليفة', 24.42, 54.58, 900),
];

/** The main highways, sketched through the towns that they join, as longitude and latitude. */
export const roads = [
  '51.62,24.05 51.8,23.93 52.25,23.9 52.73,24.08 53.45,24.02 53.8,24.01 54.25,24.13 54.55,24.3 54.64,24.42 54.68,24.54 54.78,24.73 54.88,24.85 55.08,24.99 55.145,25.075 55.274,25.197 55.34,25.26 55.412,25.338 55.49,25.405 55.6,25.5 55.8,25.67 55.96,25.78 56.07,25.94',
  '54.64,24.3 54.7,24.42 54.85,24.68 55.12,24.94 55.22,25.055 55.31,25.075 55.4,25.16 55.45,25.26 55.58,25.39 55.72,25.53 55.92,25.69 55.96,25.78',
  '55.12,24.94 55.3,24.98 55.45,25.1 55.53,25.21 55.63,25.34 55.72,25.53',
  '54.377,24.454 54.5,24.4 54.64,24.3 54.85,24.21 55.15,24.19 55.45,24.18 55.745,24.208',
  '54.5,24.4 54.58,24.44 54.68,24.54',
  '55.274,25.197 55.33,25.18 55.385,25.1 55.5,24.99 55.62,24.72 55.76,24.5 55.745,24.208',
  '55.33,25.18 55.545,25.17 55.61,25.04 55.78,24.96 55.95,24.83 56.12,24.8',
  '55.412,25.338 55.63,25.34 55.881,25.288 56.16,25.3 56.22,25.18 56.326,25.129',
  '56.345,25.02 56.326,25.129 56.345,25.339 56.34,25.49 56.26,25.59 56.15,25.45 56.16,25.3',
  '55.92,25.69 55.96,25.48 55.881,25.288 55.86,25.12 55.78,24.96 55.79,24.75 55.76,24.5',
  '53.8,24.01 53.7,23.65 53.79,23.35 53.78,23.13',
];
