export const SURFACE_LABELS = {
  artificial: 'Artificial turf',
  natural: 'Natural grass',
};

export const FORMAT_LABELS = { 5: '5-a-side', 7: '7-a-side' };

// `{value, label, icon?}` lists, as ChipGroup takes them.
export const SURFACE_OPTIONS = Object.entries(SURFACE_LABELS).map(
  ([value, label]) => ({ value, label }),
);

export const FORMAT_OPTIONS = Object.entries(FORMAT_LABELS).map(
  ([value, label]) => ({ value: Number(value), label }),
);

export const AMENITY_OPTIONS = [
  { value: 'floodlights', label: 'Floodlights', icon: 'light-flood-down' },
  { value: 'showers', label: 'Showers', icon: 'shower-head' },
  { value: 'changing_rooms', label: 'Changing rooms', icon: 'hanger' },
  { value: 'parking', label: 'Parking', icon: 'parking' },
  { value: 'bar', label: 'Bar', icon: 'glass-mug-variant' },
  { value: 'equipment', label: 'Balls and bibs', icon: 'soccer' },
  {
    value: 'step_free',
    label: 'Step-free access',
    icon: 'wheelchair-accessibility',
  },
];

/** "Field 1 · Arena Chamartín" */
export const formatFieldName = field => `${field.name} · ${field.complex.name}`;
