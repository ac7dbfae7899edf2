import type { Syntax } from 'refractor/core';
import bash from 'refractor/bash';
import c from 'refractor/c';
import cpp from 'refractor/cpp';
import csharp from 'refractor/csharp';
import css from 'refractor/css';
import dart from 'refractor/dart';
import docker from 'refractor/docker';
import elixir from 'refractor/elixir';
import go from 'refractor/go';
import graphql from 'refractor/graphql';
import groovy from 'refractor/groovy';
import hcl from 'refractor/hcl';
import ini from 'refractor/ini';
import java from 'refractor/java';
import json from 'refractor/json';
import jsx from 'refractor/jsx';
import kotlin from 'refractor/kotlin';
import lua from 'refractor/lua';
import makefile from 'refractor/makefile';
import markdown from 'refractor/markdown';
import markup from 'refractor/markup';
import objectivec from 'refractor/objectivec';
import perl from 'refractor/perl';
import php from 'refractor/php';
import powershell from 'refractor/powershell';
import protobuf from 'refractor/protobuf';
import python from 'refractor/python';
import ruby from 'refractor/ruby';
import rust from 'refractor/rust';
import scala from 'refractor/scala';
import scss from 'refractor/scss';
import sql from 'refractor/sql';
import swift from 'refractor/swift';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';
import typescript from 'refractor/typescript';
import yaml from 'refractor/yaml';
import zig from 'refractor/zig';
import type { Family } from './multiline';

export interface Language {
  syntax: Syntax;
  family: Family;
}

/** Each with its extensions, whole file names and fence names. */
const LANGUAGES: [Syntax, Family, string][] = [
  [bash, 'none', 'sh bash zsh shell console bashrc zshrc'],
  [c, 'c', 'c h'],
  [cpp, 'c', 'cpp cc cxx hpp hh hxx c++'],
  [csharp, 'tripleQuoted', 'cs csharp c#'],
  [css, 'css', 'css'],
  [dart, 'tripleQuoted', 'dart'],
  [docker, 'none', 'dockerfile containerfile docker'],
  [elixir, 'python', 'ex exs elixir'],
  [go, 'go', 'go golang'],
  [graphql, 'python', 'graphql gql'],
  [groovy, 'tripleQuoted', 'groovy gradle jenkinsfile'],
  [hcl, 'none', 'hcl tf tfvars terraform'],
  [ini, 'none', 'ini cfg properties editorconfig'],
  [java, 'tripleQuoted', 'java'],
  [json, 'c', 'json jsonc json5 webmanifest'],
  [jsx, 'javascript', 'js jsx mjs cjs javascript'],
  [kotlin, 'tripleQuoted', 'kt kts kotlin'],
  [lua, 'lua', 'lua'],
  [makefile, 'none', 'makefile mk make'],
  [markdown, 'none', 'md mdx markdown'],
  [markup, 'markup', 'html htm xml svg vue svelte plist xaml csproj'],
  [objectivec, 'c', 'm mm objc objectivec'],
  [perl, 'none', 'pl pm perl'],
  [php, 'c', 'php'],
  [powershell, 'none', 'ps1 psm1 powershell'],
  [protobuf, 'c', 'proto protobuf'],
  [python, 'python', 'py pyi python bzl'],
  [ruby, 'none', 'rb ruby rake gemspec gemfile rakefile'],
  [rust, 'c', 'rs rust'],
  [scala, 'tripleQuoted', 'scala sbt'],
  [scss, 'c', 'scss less'],
  [sql, 'sql', 'sql'],
  [swift, 'tripleQuoted', 'swift'],
  [toml, 'python', 'toml'],
  [tsx, 'javascript', 'tsx'],
  [typescript, 'javascript', 'ts mts cts typescript'],
  [yaml, 'none', 'yml yaml'],
  [zig, 'none', 'zig'],
];

export const LANGUAGE_BY_NAME = new Map(
  LANGUAGES.flatMap(([syntax, family, names]) => {
    const language: Language = { syntax, family };
    return names.split(' ').map((name) => [name, language] as const);
  }),
);
