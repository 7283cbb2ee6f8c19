// A Babel plugin: pdfkit's dependencies locate their data with import.meta.url,
// which CommonJS does not have.
module.exports = ({ template }) => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') {
        path.replaceWith(
          template.expression
            .ast`({ url: require('node:url').pathToFileURL(__filename).href })`,
        );
      }
    },
  },
});
