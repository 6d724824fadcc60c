// Metro compiles an imported .svg file to a component. In tests it renders as a host element of this name.
export default 'SvgMock';
