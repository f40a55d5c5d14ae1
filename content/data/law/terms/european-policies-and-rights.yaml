- headword: coopération loyale
  domain: european
  minLevel: 5
  plain: Devoir pour l'Union européenne et ses pays de s'entraider et de ne pas se gêner.
  licence: Principe obligeant l'Union et les États à s'assister mutuellement, ces derniers devant assurer l'exécution de son droit et s'abstenir de compromettre ses objectifs.
  articles: [tue 4]
  related: [interprétation conforme]
- headword: autonomie procédurale
  domain: european
  minLevel: 6
  plain: Liberté de chaque pays d'organiser ses tribunaux et ses procès pour appliquer les règles européennes.
  licence: Latitude des États pour désigner les juges et fixer les modalités des recours fondés sur le droit de l'Union, à défaut d'harmonisation. L'équivalence et l'effectivité la limitent.
  related: [principe d'effectivité, principe d'équivalence]
- headword: principe d'effectivité
  domain: european
  minLevel: 6
  plain: Règle interdisant à un pays de rendre presque impossible, en justice, l'usage d'un droit venu de l'Europe.
  licence: Exigence selon laquelle les règles nationales de procédure ne doivent pas rendre pratiquement impossible ou excessivement difficile l'exercice des droits tirés de l'Union.
  contrasts: [principe d'équivalence]
  related: [autonomie procédurale]
- headword: principe d'équivalence
  domain: european
  minLevel: 6
  plain: Règle imposant de traiter un procès fondé sur le droit européen aussi bien qu'un procès national semblable.
  licence: Exigence selon laquelle les recours fondés sur le droit de l'Union ne doivent pas obéir à des modalités moins favorables que les recours internes comparables.
  contrasts: [principe d'effectivité]
  related: [autonomie procédurale]
- headword: surtransposition
  domain: european
  minLevel: 6
  plain: Fait, pour un pays, d'aller plus loin que ce qu'une directive européenne lui demande.
  licence: Adoption de mesures nationales plus exigeantes ou plus étendues que ne le requiert une directive. Elle est licite lorsque l'harmonisation n'est que minimale.
  related: [transposition, directive]
- headword: confiance légitime
  domain: european
  minLevel: 6
  plain: Protection de celui qui a cru, avec raison, aux assurances données par une autorité publique.
  licence: Principe général du droit de l'Union protégeant les espérances fondées qu'une autorité a fait naître. Le juge administratif français ne l'applique qu'aux situations régies par ce droit.
  contrasts: [confiance mutuelle]
  related: [sécurité juridique]
- headword: confiance mutuelle
  domain: european
  minLevel: 6
  plain: Idée que chaque pays de l'Union doit supposer que les autres respectent les droits fondamentaux.
  licence: Principe imposant à chaque État membre de présumer, sauf circonstances exceptionnelles, que les autres respectent le droit de l'Union et les droits fondamentaux.
  contrasts: [confiance légitime]
  related: [reconnaissance mutuelle, mandat d'arrêt européen]
- headword: reconnaissance mutuelle
  domain: european
  minLevel: 5
  plain: Règle selon laquelle un produit ou un jugement valable dans un pays de l'Union est accepté dans les autres.
  licence: Principe obligeant un État membre à admettre les produits, qualifications ou décisions conformes au droit d'un autre. Issu de l'arrêt Cassis de Dijon, il a gagné la coopération judiciaire.
  contrasts: [harmonisation des législations]
  related: [confiance mutuelle]
- headword: interprétation conforme
  domain: european
  minLevel: 5
  plain: Devoir du juge de lire sa loi nationale dans le sens qui s'accorde avec les règles européennes.
  licence: Obligation de donner au droit interne, autant que possible, un sens compatible avec celui de l'Union. Affirmée par les arrêts Von Colson et Marleasing, elle n'impose aucune lecture contra legem.
  related: [directive, primauté du droit de l'Union]
- headword: effet utile
  domain: european
  minLevel: 5
  plain: Idée qu'il faut comprendre une règle de façon qu'elle atteigne vraiment son but.
  licence: Directive d'interprétation privilégiant le sens qui assure à une norme sa pleine efficacité. La Cour de justice s'en est servie pour rendre les directives invocables.
  related: [effet direct, actus interpretandus est potius ut valeat quam ut pereat]
- headword: effet direct vertical
  domain: european
  minLevel: 5
  plain: Possibilité pour un particulier d'utiliser une règle européenne dans un procès contre l'État.
  licence: Invocabilité d'une norme de l'Union par un particulier contre une autorité publique. Elle vaut pour les dispositions précises et inconditionnelles d'une directive, passé le délai de transposition.
  contrasts: [effet direct horizontal]
  related: [effet direct]
- headword: effet direct horizontal
  domain: european
  minLevel: 5
  plain: Possibilité d'utiliser une règle européenne dans un procès contre une autre personne privée, comme son employeur.
  licence: Invocabilité d'une norme de l'Union dans un litige entre particuliers. Reconnue aux règlements et à certains articles des traités, elle est refusée aux directives depuis l'arrêt Marshall de 1986.
  contrasts: [effet direct vertical]
  related: [effet direct]
- headword: théorie de l'acte clair
  domain: european
  minLevel: 6
  plain: Idée qu'un juge n'a pas à interroger la Cour de Luxembourg quand le sens d'un texte est évident.
  licence: Doctrine dispensant une juridiction suprême du renvoi préjudiciel lorsque l'interprétation ne laisse place à aucun doute raisonnable. L'arrêt Cilfit de 1982 l'encadre strictement.
  articles: [tfue 267]
  related: [renvoi préjudiciel]
- headword: recours en carence
  domain: european
  minLevel: 5
  plain: Procès fait à une institution européenne qui n'agit pas alors qu'elle y est obligée.
  licence: Action tendant à faire constater l'abstention illégale d'une institution ou d'un organe de l'Union. Elle suppose une invitation à agir restée deux mois sans prise de position.
  articles: [tfue 265]
  contrasts: [recours en manquement]
  related: [Cour de justice de l'Union européenne]
- headword: harmonisation des législations
  domain: european
  minLevel: 5
  plain: Fait de rendre les lois des pays européens plus semblables, pour faciliter les échanges.
  licence: Rapprochement des droits nationaux autour de règles communes, surtout par directives. Minimal, il permet aux États d'être plus exigeants ; complet, il le leur interdit.
  articles: [tfue 114]
  contrasts: [reconnaissance mutuelle]
  related: [directive, marché intérieur]
- headword: union douanière
  domain: european
  minLevel: 4
  plain: Groupe de pays qui ne taxent pas leurs échanges et taxent de la même façon les produits venus d'ailleurs.
  licence: Intégration commerciale combinant la suppression des droits à l'importation entre membres et un tarif commun envers les tiers. Ce tarif la distingue de la zone de libre-échange.
  articles: [tfue 28]
  related: [tarif douanier commun, territoire douanier]
- headword: tarif douanier commun
  domain: european
  minLevel: 5
  plain: Liste des taxes, identiques dans toute l'Union, à payer sur les produits venus du reste du monde.
  licence: Barème uniforme des droits frappant les marchandises importées des pays tiers, quel que soit leur point d'entrée dans l'Union. Son produit alimente le budget européen.
  articles: [tfue 31]
  related: [union douanière, ressources propres]
- headword: territoire douanier
  domain: european
  minLevel: 6
  plain: Zone dans laquelle s'appliquent les mêmes règles pour faire entrer et sortir les marchandises.
  licence: Espace soumis à une même législation sur l'entrée et la sortie des marchandises. Celui de l'Union inclut Monaco, mais non la Nouvelle-Calédonie ni la Polynésie française.
  related: [union douanière]
- headword: taxe d'effet équivalent
  domain: european
  minLevel: 5
  plain: Somme réclamée sur un produit parce qu'il passe une frontière dans l'Union, interdite comme un droit de douane.
  licence: Charge pécuniaire, même minime, imposée unilatéralement à une marchandise en raison du franchissement d'une frontière. Elle est prohibée entre États membres au même titre qu'un droit de douane.
  articles: [tfue 30]
  contrasts: [mesure d'effet équivalent]
  related: [libre circulation des marchandises]
- headword: mesure d'effet équivalent
  domain: european
  minLevel: 5
  plain: Règle d'un pays qui, sans fixer de quota ni de taxe, gêne la vente des produits de ses voisins européens.
  licence: Réglementation étatique non tarifaire susceptible d'entraver, même indirectement ou potentiellement, le commerce entre États membres, selon l'arrêt Dassonville. Elle est interdite, sauf justification proportionnée.
  articles: [tfue 34, tfue 36]
  contrasts: [taxe d'effet équivalent]
  related: [restriction quantitative, libre circulation des marchandises]
- headword: restriction quantitative
  domain: european
  minLevel: 5
  plain: Limite fixée par un pays au nombre de produits que l'on peut importer ou exporter.
  licence: Prohibition totale ou contingentement des importations ou des exportations. Elle est interdite entre États membres, sauf motif tel que la santé ou la sécurité publiques.
  articles: [tfue 34, tfue 35]
  related: [mesure d'effet équivalent]
- headword: raison impérieuse d'intérêt général
  domain: european
  minLevel: 6
  plain: Motif sérieux, comme protéger l'environnement, qui permet à un pays de limiter une liberté de circulation européenne.
  licence: Justification d'origine jurisprudentielle d'une entrave aux libertés de circulation. La mesure doit être non discriminatoire, apte et nécessaire ; un motif purement économique ne suffit pas.
  related: [mesure d'effet équivalent, libre prestation de services]
- headword: liberté d'établissement
  domain: european
  minLevel: 5
  plain: Droit d'installer durablement son entreprise ou son cabinet dans un autre pays de l'Union.
  licence: Droit d'exercer de façon stable une activité indépendante dans un autre État membre, ou d'y créer une société, une filiale ou une succursale.
  articles: [tfue 49]
  contrasts: [libre prestation de services]
  related: [marché intérieur]
- headword: libre prestation de services
  domain: european
  minLevel: 5
  plain: Droit pour un professionnel de travailler pour des clients d'un autre pays de l'Union sans s'y installer.
  licence: Droit d'exercer à titre temporaire une activité indépendante rémunérée vers un autre État membre, sans y être établi. Il profite aussi au destinataire.
  articles: [tfue 56]
  contrasts: [liberté d'établissement]
  related: [travailleur détaché, marché intérieur]
- headword: libre circulation des capitaux
  domain: european
  minLevel: 5
  plain: Droit de transférer et de placer son argent dans un autre pays sans obstacle.
  licence: Interdiction des restrictions aux investissements et transferts financiers transfrontaliers. Seule parmi les libertés du marché intérieur, elle vaut aussi dans les rapports avec les pays tiers.
  articles: [tfue 63]
  related: [marché intérieur]
- headword: libre circulation des travailleurs
  domain: european
  minLevel: 4
  plain: Droit de prendre un emploi dans un autre pays de l'Union et d'y être traité comme ses habitants.
  licence: Droit des ressortissants de l'Union d'occuper un emploi salarié dans tout État membre sans discrimination de nationalité. Les emplois participant à la puissance publique peuvent être réservés.
  articles: [tfue 45]
  related: [libre circulation des personnes]
- headword: travailleur détaché
  domain: european
  minLevel: 4
  plain: Salarié que son entreprise envoie pour un temps limité dans un autre pays européen.
  licence: Salarié envoyé temporairement par son employeur dans un autre État membre. Il bénéficie des règles essentielles du pays d'accueil, dont la rémunération, mais garde en principe sa sécurité sociale d'origine.
  related: [libre prestation de services]
- headword: discrimination à rebours
  domain: european
  minLevel: 6
  plain: Situation où un pays traite ses propres citoyens moins bien que les autres Européens protégés par l'Union.
  licence: Désavantage subi par les nationaux restés dans un cadre interne, par rapport aux bénéficiaires des libertés de circulation. Le droit de l'Union ne l'interdit pas.
  related: [situation purement interne]
- headword: situation purement interne
  domain: european
  minLevel: 6
  plain: Affaire qui ne concerne qu'un seul pays, et où les libertés de circulation européennes ne jouent donc pas.
  licence: Cas dont tous les éléments se cantonnent dans un seul État membre. Faute de rattachement transfrontalier, les libertés de circulation n'y sont en principe pas invocables.
  related: [discrimination à rebours]
- headword: ressortissant européen
  domain: european
  minLevel: 4
  plain: Personne qui a la nationalité de l'un des pays de l'Union, comme un Belge ou un Portugais.
  licence: National d'un État membre, et à ce titre citoyen de l'Union. Il peut résider et travailler en France sans avoir à détenir un titre de séjour.
  related: [citoyenneté européenne, ressortissant]
- headword: carte bleue européenne
  domain: european
  minLevel: 6
  plain: Permis de vivre et de travailler dans l'Union, réservé aux étrangers très qualifiés et bien payés.
  licence: Titre de séjour harmonisé destiné aux ressortissants de pays tiers occupant un emploi hautement qualifié. Soumis à un seuil de salaire, il facilite la mobilité entre États membres.
  related: [titre de séjour]
- headword: aide d'État
  domain: european
  minLevel: 5
  plain: Coup de pouce financier donné par les pouvoirs publics à certaines entreprises, et surveillé par Bruxelles.
  licence: Avantage sélectif accordé à des entreprises sur des ressources publiques, susceptible de fausser la concurrence et d'affecter les échanges. Il doit en principe être notifié d'avance à la Commission.
  articles: [tfue 107, tfue 108]
  related: [service d'intérêt économique général]
- headword: service d'intérêt économique général
  acronym: SIEG
  domain: european
  minLevel: 6
  plain: Nom européen d'une activité payante mais utile à tous, comme la poste, soumise à des obligations spéciales.
  licence: Activité marchande que les pouvoirs publics chargent d'une mission particulière au profit de la collectivité. Les règles de concurrence s'effacent dans la mesure où elles feraient échec à cette mission.
  articles: [tfue 106]
  related: [service public, aide d'État]
- headword: Union économique et monétaire
  acronym: UEM
  domain: european
  minLevel: 5
  plain: Projet par lequel les pays européens coordonnent leurs budgets et partagent, pour la plupart, l'euro.
  licence: Construction issue du traité de Maastricht, associant l'euro et sa banque centrale à une simple coordination des politiques budgétaires nationales. Elle a été réalisée en trois phases.
  articles: [tfue 119]
  related: [zone euro, pacte de stabilité et de croissance]
- headword: union bancaire
  domain: european
  minLevel: 6
  plain: Système européen qui surveille les grands établissements de crédit et organise leur sauvetage ou leur fermeture.
  licence: Dispositif né de la crise de la zone euro, centralisant la surveillance des établissements de crédit et le traitement de leurs défaillances par deux mécanismes uniques.
  related: [Banque centrale européenne]
- headword: critères de convergence
  domain: european
  minLevel: 5
  plain: Conditions de bonne santé économique qu'un pays doit remplir pour pouvoir adopter l'euro.
  licence: Conditions d'adoption de l'euro, relatives à la stabilité des prix, aux finances publiques, au taux de change et aux taux d'intérêt à long terme.
  articles: [tfue 140]
  synonyms: [critères de Maastricht]
  contrasts: [critères de Copenhague]
  related: [zone euro]
- headword: pacte de stabilité et de croissance
  domain: european
  minLevel: 5
  plain: Ensemble de règles par lesquelles les pays de l'Union promettent de limiter leur déficit et leur dette.
  licence: Cadre de discipline budgétaire adopté en 1997, doté d'un volet préventif et d'un volet correctif. Ses références sont un déficit de 3 % et une dette de 60 % du PIB.
  related: [procédure de déficit excessif]
- headword: procédure de déficit excessif
  domain: european
  minLevel: 6
  plain: Mise sous surveillance européenne d'un pays qui dépense beaucoup plus qu'il ne reçoit.
  licence: Mécanisme correctif par lequel le Conseil constate le dérapage budgétaire d'un État et lui prescrit d'y remédier. Des sanctions financières sont possibles dans la zone euro.
  articles: [tfue 126]
  related: [pacte de stabilité et de croissance]
- headword: cadre financier pluriannuel
  acronym: CFP
  domain: european
  minLevel: 6
  plain: Plan qui fixe, en général pour sept ans, le maximum que l'Union européenne pourra dépenser.
  licence: Règlement plafonnant par grandes catégories les dépenses de l'Union pour cinq ans au moins. Le Conseil l'adopte à l'unanimité, après approbation du Parlement.
  articles: [tfue 312]
  related: [ressources propres]
- headword: ressources propres
  domain: european
  minLevel: 6
  plain: Recettes qui reviennent de droit à l'Union européenne pour financer son budget, comme les droits de douane.
  licence: Recettes affectées de plein droit au budget de l'Union, dont la principale est assise sur le revenu national brut. Leur système exige l'unanimité et l'approbation de chaque État.
  articles: [tfue 311]
  related: [cadre financier pluriannuel]
- headword: politique agricole commune
  acronym: PAC
  domain: european
  minLevel: 3
  plain: Ensemble des aides et des règles par lesquelles l'Union européenne soutient les paysans et les campagnes.
  licence: Action de l'Union, lancée en 1962, visant à garantir les approvisionnements alimentaires et le revenu des exploitants. Ses deux piliers sont le soutien direct et de marché, et le développement rural.
  articles: [tfue 39]
  related: [compétence partagée]
- headword: politique de cohésion
  domain: european
  minLevel: 4
  plain: Aides européennes destinées à réduire les écarts entre les régions riches et les régions pauvres.
  licence: Action de l'Union tendant à réduire les écarts de développement entre ses régions, au moyen de fonds structurels qui cofinancent des projets nationaux ou locaux.
  articles: [tfue 174]
  related: [cadre financier pluriannuel]
- headword: politique étrangère et de sécurité commune
  acronym: PESC
  domain: european
  minLevel: 5
  plain: Action menée ensemble par les pays de l'Union en matière de diplomatie et de défense.
  licence: Volet diplomatique et de défense de l'action de l'Union, resté intergouvernemental. L'unanimité y est la règle, les actes législatifs en sont exclus et le contrôle juridictionnel limité.
  articles: [tue 24]
  related: [haut représentant de l'Union]
- headword: espace de liberté, de sécurité et de justice
  acronym: ELSJ
  domain: european
  minLevel: 5
  plain: Ensemble des actions européennes sur les frontières, l'asile, l'immigration et l'entraide entre policiers et entre juges.
  licence: Domaine de compétence de l'Union regroupant contrôles aux frontières, asile, immigration et coopération judiciaire et policière. Le traité d'Amsterdam en a fait un objectif.
  articles: [tfue 67]
  related: [espace Schengen, mandat d'arrêt européen]
- headword: mandat d'arrêt européen
  acronym: MAE
  domain: european
  minLevel: 4
  plain: Demande d'un juge pour qu'un autre pays de l'Union capture une personne recherchée et la lui remette vite.
  licence: Décision judiciaire d'un État membre tendant à la remise, par un autre, d'une personne à poursuivre ou condamnée. Créée en 2002, cette procédure remplace l'extradition, sans phase politique.
  articles: [cpp 695-11]
  related: [extradition, reconnaissance mutuelle]
- headword: décision d'enquête européenne
  domain: european
  minLevel: 6
  plain: Demande d'un magistrat pour qu'un autre pays de l'Union recueille des preuves à sa place.
  licence: Acte judiciaire par lequel un État membre fait réaliser des investigations ou obtient des preuves dans un autre. Fondé sur la reconnaissance mutuelle, il limite les motifs de refus.
  articles: [cpp 694-16]
  contrasts: [mandat d'arrêt européen]
  related: [entraide judiciaire internationale]
- headword: titre exécutoire européen
  domain: european
  minLevel: 6
  plain: Certificat qui permet de faire payer directement, dans un autre pays de l'Union, une dette non contestée.
  licence: Certification d'une décision ou d'un acte portant sur une créance incontestée, qui permet son recouvrement forcé dans un autre État membre sans exequatur.
  related: [exequatur, règlement Bruxelles I bis]
- headword: règlement Dublin
  domain: european
  minLevel: 5
  plain: Texte européen conçu pour désigner le seul pays chargé d'examiner une demande d'asile, souvent celui d'arrivée.
  licence: Texte de l'Union ayant fixé les critères de désignation de l'État responsable d'une demande d'asile. Le pacte sur la migration de 2024 organise son remplacement en conservant cette logique.
  related: [demandeur d'asile, droit d'asile]
- headword: règlement Rome I
  domain: european
  minLevel: 6
  plain: Texte européen qui dit quelle loi s'applique à un contrat touchant plusieurs pays.
  licence: Texte de l'Union de 2008 désignant la loi applicable aux obligations contractuelles. Il consacre le libre choix des parties, tout en protégeant consommateurs et salariés.
  contrasts: [règlement Rome II, règlement Bruxelles I bis]
  related: [loi d'autonomie, prestation caractéristique]
- headword: règlement Rome II
  domain: european
  minLevel: 6
  plain: Texte européen qui dit quelle loi s'applique à un dommage causé hors contrat et touchant plusieurs pays.
  licence: Texte de l'Union de 2007 désignant la loi applicable aux obligations non contractuelles. Il retient en principe celle du pays où survient le dommage.
  contrasts: [règlement Rome I]
  related: [lex loci delicti]
- headword: règlement Bruxelles I bis
  domain: european
  minLevel: 6
  plain: Texte européen qui dit dans quel pays faire un procès civil ou commercial et fait circuler les jugements.
  licence: Texte de l'Union de 2012 régissant la compétence judiciaire et la circulation des décisions civiles et commerciales. Il retient en principe le domicile du défendeur et supprime l'exequatur.
  contrasts: [règlement Rome I]
  related: [conflit de juridictions, exequatur]
- headword: requête individuelle
  domain: european
  minLevel: 5
  plain: Plainte qu'une personne adresse aux juges de Strasbourg contre un État qui aurait violé ses droits.
  licence: Recours ouvert devant la Cour de Strasbourg à toute personne ou organisation privée qui se dit victime d'une violation. Il s'exerce dans les quatre mois de la décision interne définitive.
  articles: [cedh 34, cedh 35]
  related: [épuisement des voies de recours internes]
- headword: épuisement des voies de recours internes
  domain: european
  minLevel: 5
  plain: Obligation d'aller jusqu'au bout devant les tribunaux de son pays avant de saisir un juge international.
  licence: Condition de recevabilité imposant d'avoir d'abord soumis son grief aux juridictions nationales, par les moyens disponibles et effectifs. Elle traduit la subsidiarité du contrôle international.
  articles: [cedh 35]
  related: [requête individuelle, protection diplomatique]
- headword: satisfaction équitable
  domain: european
  minLevel: 5
  plain: Somme que les juges de Strasbourg ordonnent à un État de verser à la personne dont il a violé les droits.
  licence: Réparation que la Cour de Strasbourg peut accorder à la victime lorsque le droit interne n'efface qu'imparfaitement la violation. Le seul constat de celle-ci est parfois jugé suffisant.
  articles: [cedh 41]
  related: [Cour européenne des droits de l'homme]
- headword: arrêt pilote
  domain: european
  minLevel: 6
  plain: Décision des juges de Strasbourg qui, à partir d'un cas, demande à un pays de régler un problème répété.
  licence: Décision par laquelle la Cour de Strasbourg identifie un problème structurel à l'origine de requêtes répétitives et indique des mesures générales. La technique date de l'affaire Broniowski, en 2004.
  articles: [cedh 46]
  related: [Cour européenne des droits de l'homme]
- headword: Grande Chambre
  domain: european
  minLevel: 5
  plain: Groupe de dix-sept juges qui tranche les affaires les plus importantes à la Cour de Strasbourg.
  licence: Formation solennelle de dix-sept juges de la Cour de Strasbourg, saisie notamment par dessaisissement ou sur renvoi. La Cour de Luxembourg a une formation homonyme de quinze juges.
  articles: [cedh 30, cedh 43]
  related: [Cour européenne des droits de l'homme]
- headword: Comité des ministres
  domain: european
  minLevel: 5
  plain: Organe du Conseil de l'Europe où les gouvernements vérifient que les décisions des juges de Strasbourg sont appliquées.
  licence: Organe de décision du Conseil de l'Europe, réunissant les chefs de la diplomatie ou leurs délégués. Il surveille l'exécution des arrêts de la Cour de Strasbourg.
  articles: [cedh 46]
  contrasts: [Conseil de l'Union européenne]
  related: [Conseil de l'Europe]
- headword: obligation positive
  domain: european
  minLevel: 5
  plain: Devoir pour un État d'agir afin de protéger les droits des gens, et pas seulement de les respecter.
  licence: Devoir imposé à l'État de prendre des mesures assurant l'effectivité d'un droit garanti, y compris entre particuliers. Il peut être matériel ou procédural, comme celui d'enquêter.
  related: [Convention européenne des droits de l'homme, droit à la vie]
- headword: notion autonome
  domain: european
  minLevel: 6
  plain: Mot auquel les juges européens donnent leur propre sens, sans suivre celui de chaque pays.
  licence: Concept que le juge européen définit indépendamment des qualifications nationales, pour assurer une application uniforme. La matière pénale, au sens de l'arrêt Engel de 1976, en est un exemple.
  related: [interprétation évolutive]
- headword: interprétation évolutive
  domain: european
  minLevel: 6
  plain: Façon de lire un texte ancien en tenant compte des changements de la société.
  licence: Méthode consistant à lire un traité à la lumière des conditions actuelles. Depuis l'arrêt Tyrer de 1978, la Cour de Strasbourg voit dans la Convention un instrument vivant.
  related: [notion autonome, marge nationale d'appréciation]
- headword: protection équivalente
  domain: european
  minLevel: 7
  plain: Idée qu'un juge allège son contrôle quand un autre système garantit déjà aussi bien les droits fondamentaux.
  licence: Présomption de conformité à la Convention dont profite l'État qui applique sans marge de manœuvre le droit de l'Union. Posée par l'arrêt Bosphorus de 2005, elle cède devant une insuffisance manifeste.
  related: [Convention européenne des droits de l'homme]
- headword: droit à la vie
  domain: european
  minLevel: 3
  plain: Garantie que personne ne peut être tué arbitrairement et que l'État doit protéger chacun contre ce danger.
  licence: Garantie interdisant à l'État d'infliger la mort, hors recours absolument nécessaire à la force. Elle l'oblige aussi à protéger les personnes menacées et à enquêter sur les décès suspects.
  articles: [cedh 2]
  related: [obligation positive, peine de mort]
- headword: traitement inhumain ou dégradant
  domain: european
  minLevel: 4
  plain: Façon de faire gravement souffrir ou d'humilier une personne, toujours interdite, même envers un prisonnier.
  licence: Sévice ou humiliation dépassant un seuil minimal de gravité, sans atteindre celui de la torture. Son interdiction, absolue, s'oppose aussi à l'éloignement vers un pays où il est redouté.
  articles: [cedh 3]
  related: [torture, dignité de la personne humaine]
- headword: droit à un recours effectif
  domain: european
  minLevel: 5
  plain: Garantie de pouvoir se plaindre utilement devant une autorité quand ses libertés ont été violées.
  licence: Garantie de disposer d'une voie interne permettant de faire examiner et redresser une violation alléguée de ses libertés. Le Conseil constitutionnel la rattache à la Déclaration de 1789.
  articles: [cedh 13, ddhc 16]
  related: [procès équitable]
- headword: droit au respect de la vie familiale
  domain: european
  minLevel: 4
  plain: Garantie de pouvoir rester avec ses proches sans que l'État s'en mêle sans bonne raison.
  licence: Garantie protégeant les liens effectifs entre proches, mariés ou non, contre les ingérences injustifiées ou disproportionnées. Elle est souvent invoquée contre l'éloignement d'un étranger ou le placement d'un enfant.
  articles: [cedh 8]
  related: [vie privée, regroupement familial]
- headword: Charte sociale européenne
  domain: european
  minLevel: 5
  plain: Traité du Conseil de l'Europe qui protège des droits comme le travail, le logement et la santé.
  licence: Traité du Conseil de l'Europe, signé à Turin en 1961 et révisé en 1996, garantissant les droits liés au travail et aux conditions de vie. Un comité en contrôle le respect.
  contrasts: [Charte des droits fondamentaux de l'Union européenne]
  related: [Conseil de l'Europe]
- headword: Commission de Venise
  domain: european
  minLevel: 6
  plain: Groupe de spécialistes qui conseille les pays sur leur Constitution et leurs lois électorales.
  licence: Organe consultatif du Conseil de l'Europe en matière constitutionnelle, créé en 1990 et composé de membres indépendants. Ses avis ne lient pas les États.
  related: [Conseil de l'Europe, État de droit]
