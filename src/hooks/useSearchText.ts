import { skipToken } from '@reduxjs/toolkit/query';
import type { Search } from '@sikka/contract/filters';
import { searchLine, searchParts } from '@sikka/contract/searchWords';
import { useWords } from '../i18n/format';
import { RARELY_CHANGING } from '../store/api/api';
import { sellersApi } from '../store/api/sellers';
import { useMakes, useNamedMakes } from './useMakes';

const useSellerName = ({ filters: { sellerId } }: Search) =>
  sellersApi.useSellerQuery(sellerId ? { id: sellerId } : skipToken, RARELY_CHANGING).currentData
    ?.displayName;

export const useSearchLine = (search: Search) =>
  searchLine(
    search,
    useWords().format.language,
    useNamedMakes(search.filters),
    useSellerName(search),
  );

export const useSearchParts = (search: Search) =>
  searchParts(search, useWords().format.language, useMakes().makes, useSellerName(search));
