import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AdKind } from '@sikka/contract/adFields';
import type { AdValues } from '@sikka/contract/adValues';
import type { AdStatus } from '@sikka/contract/adStatus';
import type { Search } from '@sikka/contract/filters';
import type { CaseTarget } from '@sikka/contract/moderation';
import type { Sort } from '@sikka/contract/search';

export type Tab = 'home' | 'catalogue' | 'sell' | 'chats' | 'profile';

/** Every screen, and what opens it. */
export type Routes = {
  Tabs: { tab?: Tab } | undefined;

  /** With `sellerId`, only that seller's ads are searched. */
  Search: { kind: AdKind; phrase?: string; sellerId?: string };
  Filters: { search: Search };
  /** `phrase` is the text that `search` was read from, and `ignored` the part of it that was not. */
  Results: { search: Search; sort?: Sort; phrase?: string; ignored?: string };

  Ad: { id: string };

  /** `editKey` opens a draft from the `adEdits` slice, which may have no `id` yet. */
  SellCar: { id?: string; editKey?: string; defaults?: AdValues } | undefined;
  /** A new ad starts with `defaults`. */
  SellPlate: { id?: string; editKey?: string; defaults?: AdValues } | undefined;

  /** The answers given so far. */
  Valuation: (AdValues & { kind?: AdKind }) | undefined;

  MyAds: { status?: AdStatus } | undefined;
  ImportStock: undefined;
  StockPhotos: undefined;
  PublishStock: undefined;
  /** `id` is the draft to start at. */
  PublishDrafts: { id?: string } | undefined;

  Make: { make: string };
  Model: { make: string; model: string; generationId?: string };
  SpecSearch: undefined;
  Trim: { id: string };
  Compare: undefined;
  CompareModels: undefined;

  Chat: { id: string };
  ArchivedChats: undefined;
  SavedReplies: undefined;
  Blocked: undefined;

  Favourites: undefined;
  Alerts: undefined;
  Notifications: undefined;

  Seller: { id: string; tab?: 'reviews' };
  /** By the seller's id. */
  WriteReview: { id: string };

  Moderation: undefined;
  Case: CaseTarget;
  LicenceQueue: undefined;

  SignIn: undefined;
  EditProfile: undefined;
  EditShop: undefined;
  Licence: undefined;
  Settings: undefined;
  DeleteAccount: undefined;

  Safety: undefined;
  Terms: undefined;
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
