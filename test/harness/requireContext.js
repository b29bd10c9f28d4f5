// A Babel plugin. Metro gives `require.context` to the app, and Jest has none.
module.exports = ({ template }) => ({
  visitor: {
    MemberExpression(path) {
      if (!path.matchesPattern('require.context')) return;
      path.replaceWith(
        template.expression.ast`require('expo-router/testing-library').getMockContext`,
      );
    },
  },
});
