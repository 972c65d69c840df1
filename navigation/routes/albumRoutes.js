import AlbumScreen from '../../screens/AlbumScreen';

export const albumRoutes = {
  Album: { component: AlbumScreen },
};
