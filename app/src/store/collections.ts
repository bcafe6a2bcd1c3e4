import { attemptSchema } from './attempts/attemptSchema.ts';
import { cardSchema } from './cards/cardSchema.ts';
import { categorySchema } from './cards/categorySchema.ts';
import { progressSchema } from './progress/progressSchema.ts';
import { reviewSchema } from './reviews/reviewSchema.ts';
import { routeSchema } from './routes/routeSchema.ts';
import { settingSchema } from './settings/settingSchema.ts';
import { trackPointSchema } from './tracks/trackPointSchema.ts';
import { trackSchema } from './tracks/trackSchema.ts';
import { videoCategorySchema } from './videos/videoCategorySchema.ts';
import { videoSchema } from './videos/videoSchema.ts';
import { weatherSchema } from './weather/weatherSchema.ts';

/** Free RxDB opens 13 collections at most. Small records belong in `settings`. */
export const collections = {
  attempts: { schema: attemptSchema },
  cards: { schema: cardSchema },
  categories: { schema: categorySchema },
  progress: { schema: progressSchema },
  reviews: { schema: reviewSchema },
  routes: { schema: routeSchema },
  settings: { schema: settingSchema },
  trackPoints: { schema: trackPointSchema },
  tracks: { schema: trackSchema },
  videoCategories: { schema: videoCategorySchema },
  videos: { schema: videoSchema },
  weather: { schema: weatherSchema },
};
