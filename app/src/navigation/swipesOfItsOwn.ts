/** iOS would take any swipe to the right for a swipe back. With this, only the edge goes back. */
export const swipesOfItsOwn = { fullScreenGestureEnabled: false };
