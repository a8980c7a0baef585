import { later } from '@/navigation/later';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** `subject` is the key of cost, or of a utility and its unit. */
    StatisticsDetail: { subject: string };
    TariffOffer: { meterId: string };
  }
}

export const statisticsRoutes = {
  StatisticsDetail: { screen: later('StatisticsDetailScreen'), path: 'years' },
  TariffOffer: { screen: later('TariffOfferScreen'), path: 'offer' },
} satisfies Routes;
