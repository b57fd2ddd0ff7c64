/** Babel plugin: replaces Metro's `require.context(directory)`, which Jest lacks. */
module.exports = function createRequireContextPlugin({ template }) {
  const buildContext = template.expression(
    "require('expo-router/testing-library').getMockContext(require('node:path').join(__dirname, DIRECTORY))",
  );
  return {
    visitor: {
      CallExpression(path) {
        if (!path.get('callee').matchesPattern('require.context')) return;
        path.replaceWith(buildContext({ DIRECTORY: path.node.arguments[0] }));
      },
    },
  };
};
