const transform = {
    '\\.ts$': [
        'babel-jest',
        {presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript']},
    ],
};

const suite = (displayName, folder, extra) => ({
    displayName,
    roots: [`<rootDir>/${folder}`],
    testMatch: ['**/*.test.ts'],
    transform,
    ...extra,
});

module.exports = {
    testTimeout: 30_000,
    projects: [suite('core', 'core'), suite('server', 'server'), '<rootDir>/app'],
};
