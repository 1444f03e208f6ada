// pdf.js's legacy build assumes these, and iOS 16 lacks them.
import 'core-js/actual/array-buffer/transfer-to-fixed-length';
import 'core-js/actual/promise/with-resolvers';
