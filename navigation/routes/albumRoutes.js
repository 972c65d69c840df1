import AlbumScreen from '../../screens/AlbumScreen';

export const albumRoutes = {
  // A swipe from anywhere on the screen would leave the viewer instead of turning its page.
  Album: { component: AlbumScreen, options: { fullScreenGestureEnabled: false } },
};
