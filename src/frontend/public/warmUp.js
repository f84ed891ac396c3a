// A browser reads its locale data at the first use. This makes that happen while the app's script is on its way.
Intl.NumberFormat.supportedLocalesOf('en');
Intl.DateTimeFormat.supportedLocalesOf('en');
new Intl.DateTimeFormat().resolvedOptions();
new Intl.NumberFormat('en').format(1);
new Intl.PluralRules('en').select(1);
