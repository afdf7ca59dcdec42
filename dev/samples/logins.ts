/** Accounts to try the app with. Their codes arrive in the development mailbox like anyone's. */
export const logins = {
  buyer: { email: 'buyer@sikka.example', displayName: 'Layla Haddad', sellerType: 'private' },
  seller: { email: 'seller@sikka.example', displayName: 'سعيد المنصوري', sellerType: 'private' },
  trader: { email: 'trader@sikka.example', displayName: 'Dune Motors', sellerType: 'trader' },
  moderator: {
    email: 'moderator@sikka.example',
    displayName: 'Maryam Saleh',
    sellerType: 'private',
  },
} as const;
