import type { CreditPack } from '../../api/schema';
import type { StorePack } from '../../native/billing';

export interface PackOffer extends CreditPack {
  displayPrice: string;
  /** How much less a credit costs than in the dearest pack, rounded down. */
  savingPercent: number;
}

/** Joins the catalogue's packs with the store's prices. A pack without a price is not on sale. */
export function createPackOffers(packs: CreditPack[], storePacks: StorePack[]): PackOffer[] {
  const pricedPacks = packs.flatMap((pack) => {
    const storePack = storePacks.find(({ id }) => id === pack.id);
    return storePack ? { pack, storePack, unitPrice: storePack.price / pack.creditAmount } : [];
  });
  const highestUnitPrice = Math.max(...pricedPacks.map(({ unitPrice }) => unitPrice));
  return pricedPacks.map(({ pack, storePack, unitPrice }) => ({
    ...pack,
    displayPrice: storePack.displayPrice,
    savingPercent: Math.floor((1 - unitPrice / highestUnitPrice) * 100),
  }));
}
