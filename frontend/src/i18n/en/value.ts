export const value = {
  title: 'Estimated value',
  sales_one: '{{figure}} sale',
  sales_other: '{{figure}} sales',
  low: 'Low',
  high: 'High',
  plot: {
    title: 'What similar cars sold for',
    label:
      'Sale prices against mileage, from {{cheapest}} to {{dearest}}. Your car is at {{km}} and {{price}}.',
    sale: 'A sale',
    car: 'Your car',
    median: 'Median mileage',
  },
  adjustment: {
    up: 'Your car has done {{gap}} less than the median of {{median}}, which adds {{percent}}%.',
    down: 'Your car has done {{gap}} more than the median of {{median}}, which takes off {{percent}}%.',
    none: "Your car's mileage is close to the median of {{median}}, so it hardly moves the price.",
    capped: 'Mileage never moves the price by more than that.',
  },
  basis: {
    title: 'How we got there',
    sales: 'Last 12 months',
    years: 'Model years',
    yearSpan: '{{from}}–{{to}}',
    mileage: 'Mileage used',
    date: 'Estimated on',
    note: "Low and high come from the middle half of these sales. Trim, options, accidents and condition aren't counted, so offers may differ.",
  },
  mileageChanged: 'Your odometer now reads {{km}}. Refresh to use it.',
  refresh: 'Refresh',
  refreshed: 'The estimate is up to date.',
  notEnough: {
    title: 'Not enough data',
    few: 'An estimate needs {{needed}} recent sales of this model and similar years. We have {{found}} so far.',
    unlisted: "This model isn't in our catalogue, so there are no sales to compare.",
    editCar: 'Check the model',
  },
};
