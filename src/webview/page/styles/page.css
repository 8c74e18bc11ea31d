/*
 * A book's rules are unlayered, so they override the normal declarations of a layer and lose to
 * its important ones, whatever their specificity. Class names have a prefix because books use
 * names such as `chapter` too.
 */
@import './layout.css' layer(reader);
@import './typography.css' layer(reader);
@import './overrides.css' layer(reader);
@import './marks.css' layer(reader);
@import './fixedPages.css' layer(reader);
@import './question.css' layer(reader);
