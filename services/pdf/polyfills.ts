/** Built-ins that pdf.js needs and Hermes lacks. Metro cannot resolve core-js's `es/iterator`. */
import 'core-js/modules/es.iterator.constructor';
import 'core-js/modules/es.map.get-or-insert';
import 'core-js/modules/es.map.get-or-insert-computed';
import 'core-js/modules/es.math.sum-precise';
import 'core-js/modules/es.promise.with-resolvers';
import 'core-js/modules/es.weak-map.get-or-insert';
import 'core-js/modules/es.weak-map.get-or-insert-computed';
