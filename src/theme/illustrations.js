import day from '../../assets/illustrations/pitch-day.jpg';
import dusk from '../../assets/illustrations/pitch-dusk.jpg';
import night from '../../assets/illustrations/pitch-night.jpg';

export const illustrations = { day, dusk, night };
