- headword: Commission européenne
  domain: european
  minLevel: 3
  plain: Institution installée à Bruxelles qui propose les lois de l'Union et surveille leur application.
  licence: Institution indépendante des États qui défend l'intérêt général de l'Union, propose ses actes législatifs, exécute son budget et veille au respect des traités.
  master: Collège doté d'un quasi-monopole de l'initiative législative et du rôle de gardien des traités. Composé d'un membre par État pour cinq ans, il est investi après un vote du Parlement, qui peut le censurer. Il applique aussi les règles de concurrence.
  articles: [tue 17]
  contrasts: [Conseil européen]
  related: [Union européenne, recours en manquement]
- headword: Parlement européen
  domain: european
  minLevel: 3
  plain: Assemblée de députés élus par les citoyens de l'Union, qui siège à Strasbourg et vote les lois communes.
  licence: Institution élue pour cinq ans au suffrage universel direct, qui partage avec le Conseil les fonctions législative et budgétaire de l'Union.
  master: Assemblée représentant les citoyens de l'Union, élue directement depuis 1979 selon une répartition dégressivement proportionnelle des sièges. D'abord consultative, elle est devenue colégislatrice, sans initiative générale. Elle élit le président de la Commission et peut censurer le collège.
  articles: [tue 14]
  related: [colégislateur, procédure législative ordinaire]
- headword: Conseil européen
  domain: european
  minLevel: 4
  plain: Réunion des chefs d'État ou de gouvernement de l'Union, qui en fixe les grandes orientations.
  licence: Institution réunissant les chefs d'État ou de gouvernement pour définir les priorités politiques de l'Union. Elle n'exerce aucune fonction législative.
  master: Organe d'impulsion politique né de la pratique des sommets en 1974, érigé en institution par le traité de Lisbonne. Il se prononce en principe par consensus et élit son président pour deux ans et demi, renouvelables une fois.
  articles: [tue 15]
  contrasts: [Conseil de l'Union européenne, Conseil de l'Europe]
  related: [Union européenne]
- headword: Conseil de l'Union européenne
  domain: european
  minLevel: 4
  plain: Institution où les ministres des Vingt-Sept se réunissent pour voter, avec les députés, les lois communes.
  licence: Institution composée d'un ministre par État membre, qui adopte la législation et le budget avec le Parlement. Sa formation varie selon la matière.
  master: Institution représentant les gouvernements au niveau ministériel, à la fois législateur et organe de coordination. Elle statue en principe à la majorité qualifiée, l'unanimité subsistant notamment en fiscalité et en politique étrangère. Le Coreper prépare ses travaux.
  articles: [tue 16]
  contrasts: [Conseil européen, Conseil de l'Europe]
  related: [colégislateur, majorité qualifiée]
- headword: Conseil de l'Europe
  domain: european
  minLevel: 4
  plain: Organisation distincte de l'Union, qui rassemble presque tous les pays du continent pour défendre démocratie et droits humains.
  licence: Organisation intergouvernementale fondée en 1949 et siégeant à Strasbourg, vouée aux droits de l'homme, à la démocratie et à la prééminence du droit.
  master: Organisation de coopération créée par le traité de Londres du 5 mai 1949, dotée d'un Comité des ministres et d'une Assemblée parlementaire. Elle agit par conventions soumises à ratification. La Russie en a été exclue en 2022.
  contrasts: [Conseil européen, Conseil de l'Union européenne]
  related: [Comité des ministres, organisation internationale]
- headword: Cour européenne des droits de l'homme
  domain: european
  minLevel: 3
  plain: Tribunal de Strasbourg devant lequel une personne peut faire condamner un État qui a violé ses libertés.
  licence: Juridiction internationale siégeant à Strasbourg, qui contrôle le respect par les États de la Convention de 1950, après épuisement des recours internes.
  master: Juridiction gardienne de la Convention de 1950, créée en 1959 et permanente depuis 1998. Elle compte un juge par État partie. Ses arrêts, obligatoires mais déclaratoires, n'annulent aucun acte interne ; le Comité des ministres en surveille l'exécution.
  articles: [cedh 19, cedh 46]
  contrasts: [Cour de justice de l'Union européenne]
  related: [requête individuelle, Grande Chambre]
- headword: principe de subsidiarité
  domain: european
  minLevel: 4
  plain: Règle selon laquelle l'Union n'agit que si elle peut faire mieux que chaque pays séparément.
  licence: Règle réservant l'intervention de l'Union, hors de ses compétences exclusives, aux objectifs que les États ne peuvent atteindre suffisamment et qu'elle réalise mieux.
  master: Règle d'exercice des compétences non exclusives, généralisée par le traité de Maastricht au profit de l'échelon le plus efficace. Le contrôle juridictionnel reste restreint ; depuis Lisbonne, les parlements nationaux peuvent provoquer le réexamen d'un projet par leurs avis motivés.
  articles: [tue 5]
  contrasts: [principe d'attribution]
  related: [compétence partagée]
- headword: citoyenneté européenne
  domain: european
  minLevel: 3
  plain: Statut qui permet aux nationaux d'un pays de l'Union de vivre dans les autres et d'y voter aux municipales.
  licence: Statut attaché à la nationalité d'un État membre, qu'il complète sans la remplacer. Il confère notamment libre séjour, vote municipal et européen et protection consulaire.
  master: Statut de superposition institué par le traité de Maastricht. L'arrêt Grzelczyk de 2001 lui donne vocation à être le statut fondamental des ressortissants des États membres ; l'arrêt Ruiz Zambrano de 2011 en protège l'essentiel des droits même sans circulation.
  articles: [tfue 20]
  related: [ressortissant européen, libre circulation des personnes]
- headword: Charte des droits fondamentaux de l'Union européenne
  domain: european
  minLevel: 4
  plain: Texte proclamé à Nice en 2000, qui énumère les libertés que les institutions des Vingt-Sept doivent respecter.
  licence: Catalogue de libertés et de principes proclamé en 2000, qui a la même valeur que les traités depuis l'entrée en vigueur de celui de Lisbonne.
  master: Catalogue de rang primaire liant les institutions, et les États lorsqu'ils mettent en œuvre le droit de l'Union, condition largement entendue par l'arrêt Åkerberg Fransson de 2013. Ses garanties valent au moins celles, correspondantes, de la Convention européenne.
  articles: [tue 6]
  related: [droit primaire, traité de Lisbonne]
- headword: recours en manquement
  domain: european
  minLevel: 5
  plain: Procès fait à un pays de l'Union qui ne respecte pas les règles communes.
  licence: Action par laquelle la Commission ou un État membre fait constater par la Cour de justice qu'un État a violé le droit de l'Union.
  master: Voie de droit objective contre un État défaillant, précédée d'une mise en demeure et d'un avis motivé. La Commission apprécie librement l'opportunité d'agir. L'arrêt est déclaratoire, mais son inexécution expose à une somme forfaitaire et à une astreinte, cumulables.
  articles: [tfue 258, tfue 260]
  contrasts: [recours en carence]
  related: [Commission européenne, transposition]
- headword: libre circulation des marchandises
  domain: european
  minLevel: 4
  plain: Possibilité de vendre des produits d'un pays de l'Union à l'autre sans droits de douane ni quotas.
  licence: Principe du marché intérieur interdisant, dans les échanges de produits entre États membres, droits de douane, restrictions quantitatives et taxes ou mesures d'effet équivalent.
  master: Liberté prohibant les entraves tarifaires et non tarifaires aux échanges de produits. Les arrêts Dassonville de 1974 et Cassis de Dijon de 1979 en ont étendu le champ ; l'arrêt Keck de 1993 en a retranché les modalités de vente non discriminatoires.
  articles: [tfue 28, tfue 34]
  related: [marché intérieur, union douanière, mesure d'effet équivalent]
- headword: libre circulation des personnes
  domain: european
  minLevel: 3
  plain: Droit pour les citoyens de l'Union de voyager et de s'installer dans un autre pays membre.
  licence: Droit des citoyens de l'Union et de leur famille de se déplacer et de séjourner dans tout État membre, sous réserve notamment de l'ordre public.
  master: Droit de déplacement et de séjour, d'abord réservé aux actifs puis rattaché à la citoyenneté. La directive 2004/38 exige des inactifs ressources et assurance maladie au-delà de trois mois, et ouvre un séjour permanent après cinq ans.
  articles: [tfue 21]
  related: [citoyenneté européenne, libre circulation des travailleurs, espace Schengen]
- headword: espace Schengen
  domain: european
  minLevel: 3
  plain: Ensemble de pays d'Europe entre lesquels on voyage normalement sans contrôle aux frontières.
  licence: Zone où les contrôles des personnes sont supprimés aux frontières intérieures et soumis à des règles communes aux frontières extérieures.
  master: Zone sans contrôles frontaliers internes, issue d'un accord de 1985 intégré à l'Union par le traité d'Amsterdam. Elle comprend des États tiers, comme la Suisse, mais non l'Irlande. Une menace grave autorise le rétablissement temporaire des contrôles.
  articles: [tfue 77]
  related: [libre circulation des personnes, Frontex]
- headword: transposition
  domain: european
  minLevel: 4
  plain: Fait, pour un pays, d'inscrire dans ses propres lois ce que demande une directive européenne.
  licence: Adoption par un État membre, dans le délai fixé, des mesures internes contraignantes nécessaires pour atteindre le résultat prescrit par une directive.
  master: Mise en œuvre normative d'une directive, dont le Conseil constitutionnel fait depuis 2004 une exigence tirée de l'article 88-1. La défaillance de l'État l'expose au manquement, à l'invocation des dispositions précises et inconditionnelles et à la responsabilité issue de l'arrêt Francovich.
  articles: [tfue 288, const 88-1]
  related: [directive, surtransposition]
- headword: marge nationale d'appréciation
  domain: european
  minLevel: 5
  plain: Liberté que les juges de Strasbourg laissent à chaque pays pour appliquer les droits humains selon ses traditions.
  licence: Latitude reconnue aux États par la Cour de Strasbourg pour mettre en œuvre les droits garantis et juger de la nécessité de leurs restrictions.
  master: Latitude étatique d'origine prétorienne, illustrée par l'arrêt Handyside de 1976 et inscrite au préambule de la Convention par le Protocole n° 15. Large sur les questions morales sans consensus européen, elle se resserre lorsqu'un aspect essentiel de l'identité est touché.
  related: [Cour européenne des droits de l'homme, principe de subsidiarité]
- headword: droit dérivé
  domain: european
  minLevel: 5
  plain: Ensemble des textes que les institutions de l'Union adoptent en s'appuyant sur les traités.
  licence: Ensemble des actes pris par les institutions de l'Union sur le fondement des traités, tels les règlements, directives, décisions, recommandations et avis.
  master: Corps des actes unilatéraux de l'Union, subordonnés aux traités, aux principes généraux et aux accords internationaux. Chacun exige une base juridique. Le traité de Lisbonne y distingue les actes législatifs, les actes délégués et les actes d'exécution.
  articles: [tfue 288]
  contrasts: [droit primaire]
  related: [directive, acte délégué]
