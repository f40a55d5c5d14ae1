- headword: Union européenne
  domain: european
  minLevel: 1
  plain: Groupe de vingt-sept pays, dont la France, qui décident ensemble de règles communes.
  licence: Organisation d'intégration à laquelle vingt-sept États ont attribué des compétences, exercées par des institutions communes. Elle est née du traité de Maastricht de 1992.
  master: Organisation dotée d'un ordre juridique propre, qui a succédé à la Communauté avec le traité de Lisbonne. Sans être un État, faute de compétence de sa compétence, elle agit selon les principes d'attribution, de subsidiarité et de proportionnalité ; tout membre peut s'en retirer.
  articles: [tue 1, tue 5, const 88-1]
  acronym: UE
  related: [marché intérieur, primauté du droit de l'Union]
- headword: règlement européen
  domain: european
  minLevel: 4
  plain: Texte de l'Union qui s'applique tel quel dans tous les pays membres, sans loi nationale.
  licence: Acte de l'Union de portée générale, obligatoire en tous ses éléments et applicable dans chaque État membre sans transposition.
  master: Instrument d'uniformisation du droit dérivé, dont l'applicabilité directe interdit toute mesure nationale de réception. Il peut être invoqué contre l'État comme entre particuliers, même s'il laisse parfois des marges d'adaptation, à l'exemple du règlement sur la protection des données.
  articles: [tfue 288]
  contrasts: [directive]
  related: [effet direct]
- headword: directive
  domain: european
  minLevel: 4
  plain: Texte de l'Union qui fixe un but à atteindre et laisse chaque pays adapter ses propres lois.
  licence: Acte de l'Union qui impose aux États un résultat, en leur laissant le choix de la forme et des moyens. Il doit être transposé dans un délai fixé.
  master: Instrument d'harmonisation dont la transposition est aussi, en France, une exigence constitutionnelle. Passé le délai, ses dispositions précises et inconditionnelles sont invocables contre l'État, mais non contre un particulier ; l'interprétation conforme et la responsabilité de l'État compensent cette limite.
  articles: [tfue 288]
  variants: [directive européenne]
  related: [effet direct]
- headword: primauté du droit de l'Union
  domain: european
  minLevel: 4
  plain: Principe selon lequel une règle européenne l'emporte sur une règle nationale qui la contredit.
  licence: Principe selon lequel les normes européennes prévalent sur toute norme nationale contraire, que le juge doit laisser inappliquée.
  master: Principe prétorien issu de l'arrêt Costa contre ENEL, seulement rappelé par une déclaration annexée au traité de Lisbonne. Absolue pour la Cour de justice, elle rencontre en France la suprématie interne de la Constitution et la réserve de l'identité constitutionnelle.
  articles: [const 88-1]
  contrasts: [effet direct]
  related: [hiérarchie des normes]
- headword: effet direct
  domain: european
  minLevel: 5
  plain: Possibilité, pour un particulier, de s'appuyer lui-même sur une règle européenne devant un juge de son pays.
  licence: Aptitude d'une norme européenne ou internationale à créer des droits que les particuliers peuvent invoquer devant le juge national.
  master: Invocabilité reconnue, depuis l'arrêt Van Gend en Loos, aux normes de l'Union claires, précises et inconditionnelles ; vertical contre l'État, il est horizontal entre particuliers. Pour un traité ordinaire, la stipulation ne doit ni régir les seuls rapports entre États ni requérir d'acte complémentaire.
  related: [directive, règlement européen]
- headword: renvoi préjudiciel
  domain: european
  minLevel: 5
  plain: Question qu'un juge national pose aux juges de l'Union avant de trancher, pour savoir comment comprendre une règle européenne.
  licence: Procédure par laquelle un juge national sursoit à statuer pour interroger la Cour de justice sur l'interprétation ou la validité du droit de l'Union.
  master: Coopération de juge à juge, qui assure l'unité du droit de l'Union. Il s'impose aux juridictions de dernier ressort, sauf acte clair ou déjà éclairé selon l'arrêt Cilfit, et à tout juge qui entend tenir un acte de l'Union pour invalide.
  articles: [tfue 267]
  related: [Cour de justice de l'Union européenne]
- headword: marché intérieur
  domain: european
  minLevel: 4
  plain: Espace européen où les produits, les personnes, les services et l'argent circulent comme dans un seul pays.
  licence: Espace sans frontières entre les États de l'Union, où est assurée la libre circulation des biens, des personnes, des services et des capitaux.
  master: Objectif réalisé par l'interdiction des entraves et par l'harmonisation des législations. Une mesure nationale même indistinctement applicable doit être justifiée par une raison d'intérêt général et proportionnée ; à défaut d'harmonisation joue la reconnaissance mutuelle.
  articles: [tfue 26]
  synonyms: [marché unique]
  related: [Union européenne]
- headword: Cour de justice de l'Union européenne
  domain: european
  minLevel: 4
  plain: Les juges, installés à Luxembourg, qui veillent à ce que les Vingt-Sept appliquent leurs règles communes de la même façon.
  licence: Institution juridictionnelle siégeant à Luxembourg, qui assure le respect du droit dans l'interprétation et l'application des traités fondateurs.
  master: Institution formée de la Cour de justice et du Tribunal, saisie par recours en manquement, en annulation, en carence ou en responsabilité et par renvoi préjudiciel. Son interprétation téléologique a constitutionnalisé les traités ; elle portait avant 2009 le nom des Communautés européennes.
  articles: [tue 19]
  acronym: CJUE
  related: [renvoi préjudiciel]
- headword: Convention européenne des droits de l'homme
  domain: european
  minLevel: 3
  plain: Traité de 1950 qui protège les libertés et permet de se plaindre d'un État devant des juges installés à Strasbourg.
  licence: Traité signé à Rome le 4 novembre 1950, qui garantit des libertés fondamentales sous le contrôle de la cour de Strasbourg. Un particulier la saisit après épuisement des recours internes.
  master: Instrument du Conseil de l'Europe, ratifié par la France en 1974 et ouvert au recours individuel en 1981. La Cour le lit comme un instrument vivant, source d'obligations positives, tout en laissant aux États une marge d'appréciation au nom de la subsidiarité.
  articles: [cedh 1, cedh 34, cedh 35]
  related: [procès équitable, contrôle de conventionnalité]
- headword: procès équitable
  domain: european
  minLevel: 3
  plain: Droit d'être jugé par un tribunal neutre, en public, sans attendre trop longtemps et en pouvant se défendre.
  licence: Garantie d'être entendu publiquement, dans un délai raisonnable et à armes égales, par un tribunal indépendant et impartial établi par la loi.
  master: Modèle processuel applicable aux matières civile et pénale, entendues de façon autonome, donc à bien des sanctions administratives. La Cour européenne y a inclus l'accès au juge et l'exécution des décisions, et apprécie l'équité de la procédure dans son ensemble.
  articles: [cedh 6]
  variants: [droit à un procès équitable]
  related: [principe du contradictoire, présomption d'innocence]
