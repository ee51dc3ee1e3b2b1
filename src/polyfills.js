// Built-ins that Hermes lacks and a library requires.
import 'intl-pluralrules';
