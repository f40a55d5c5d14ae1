- headword: contrat à durée indéterminée
  domain: labour
  minLevel: 3
  acronym: CDI
  plain: Accord par lequel une personne est embauchée sans qu'aucune date de fin soit prévue.
  licence: Engagement salarié conclu sans terme, dont la loi fait le mode normal d'embauche. Il prend fin notamment par démission, licenciement ou rupture conventionnelle.
  master: Forme de droit commun de l'emploi salarié, dépourvue de terme et dispensée d'écrit à temps complet. La faculté de résiliation unilatérale y est asymétrique, seul l'employeur devant justifier d'un motif. La requalification y ramène les contrats précaires irréguliers.
  articles: [trav L1221-2]
  contrasts: [contrat à durée déterminée]
  related: [contrat de travail]
- headword: licenciement pour motif économique
  domain: labour
  minLevel: 4
  plain: Renvoi d'un salarié dû à la situation de l'entreprise, par exemple une chute des ventes, sans rien à lui reprocher.
  licence: Rupture décidée par l'employeur pour une raison étrangère à la personne du salarié, résultant d'une suppression ou transformation d'emploi ou d'une modification refusée du contrat.
  master: Rupture non inhérente à la personne, causée notamment par des difficultés, des mutations technologiques, une réorganisation nécessaire à la sauvegarde de la compétitivité ou une cessation d'activité. Elle suppose le reclassement impossible. Le juge contrôle la cause, non le choix entre les solutions de gestion (SAT, 2000).
  articles: [trav L1233-3]
  variants: [licenciement économique]
  contrasts: [licenciement pour motif personnel]
  related: [licenciement, plan de sauvegarde de l'emploi]
- headword: cause réelle et sérieuse
  domain: labour
  minLevel: 4
  plain: Raison vraie et assez importante qu'un patron doit avoir pour renvoyer un salarié.
  licence: Motif objectif, exact et suffisamment important exigé pour tout licenciement. Son absence ouvre droit à une indemnité, sans rendre la rupture nulle.
  master: Exigence de justification du licenciement issue de la loi du 13 juillet 1973. La preuve n'en incombe spécialement à aucune partie et le doute profite au salarié. Les faits doivent être objectifs, ce qui exclut la seule perte de confiance, et aucune clause ne lie le juge.
  articles: [trav L1232-1, trav L1235-1]
  related: [licenciement, barème Macron]
- headword: licenciement pour motif personnel
  domain: labour
  minLevel: 4
  plain: Renvoi d'un salarié pour une raison qui tient à lui, comme une faute ou un travail insuffisant.
  licence: Rupture décidée par l'employeur pour une cause inhérente au salarié, disciplinaire ou non. Elle suppose un entretien préalable et une lettre motivée.
  master: Rupture fondée sur une cause inhérente au salarié, telle que faute, insuffisance ou inaptitude. Un fait de la vie personnelle ne justifie une rupture disciplinaire que s'il viole une obligation contractuelle ; le trouble objectif causé à l'entreprise n'autorise qu'une rupture non disciplinaire.
  articles: [trav L1232-1]
  contrasts: [licenciement pour motif économique]
  related: [licenciement, cause réelle et sérieuse]
- headword: comité social et économique
  domain: labour
  minLevel: 4
  acronym: CSE
  plain: Groupe d'élus qui représente le personnel auprès de la direction dans les entreprises d'au moins onze salariés.
  licence: Instance élue de représentation du personnel, obligatoire à partir de onze salariés. Ses attributions consultatives s'élargissent à partir de cinquante salariés.
  master: Instance élue née des ordonnances de 2017, qui fusionne délégués du personnel, comité d'entreprise et CHSCT. Obligatoire quand l'effectif atteint onze salariés pendant douze mois consécutifs, elle dispose à partir de cinquante de la personnalité civile, de budgets et du recours à l'expertise. Ses avis lient rarement l'employeur.
  articles: [trav L2311-2]
  related: [élections professionnelles, salarié protégé]
- headword: période d'essai
  domain: labour
  minLevel: 3
  plain: Début d'un emploi pendant lequel chacun peut arrêter facilement s'il n'est pas satisfait.
  licence: Phase initiale du contrat de travail, destinée à évaluer le salarié et à lui faire apprécier son poste, durant laquelle la rupture est libre. Elle doit être expressément stipulée.
  master: Phase initiale soustraite au droit du licenciement, limitée en CDI à deux, trois ou quatre mois selon la catégorie et renouvelable une fois si un accord de branche étendu le permet. La rupture, soumise à un délai de prévenance, est abusive lorsque son motif est étranger à l'évaluation du salarié.
  articles: [trav L1221-19, trav L1221-20]
  related: [contrat de travail]
- headword: accident du travail
  domain: labour
  minLevel: 3
  plain: Événement soudain qui blesse un salarié pendant qu'il exerce son métier, comme une chute sur un chantier.
  licence: Événement daté, survenu par le fait ou à l'occasion de l'activité salariée, dont résulte une lésion physique ou psychique. Il ouvre droit à une réparation forfaitaire.
  master: Fait daté causant une lésion, présumé professionnel lorsqu'il survient au temps et au lieu de l'activité. Selon le compromis de la loi du 9 avril 1898, la réparation est automatique mais forfaitaire et l'employeur jouit d'une immunité civile, sous réserve de sa faute inexcusable ou intentionnelle.
  articles: [css L411-1]
  contrasts: [maladie professionnelle]
  related: [accident de trajet, faute inexcusable]
- headword: salaire minimum interprofessionnel de croissance
  domain: labour
  minLevel: 3
  acronym: SMIC
  plain: Somme au-dessous de laquelle il est en principe interdit de payer une heure de travail.
  licence: Plancher légal de rémunération horaire, commun à tous les secteurs. Revalorisé au moins chaque année, il garantit le pouvoir d'achat des travailleurs les moins payés.
  master: Plancher horaire d'ordre public substitué au SMIG en 1970. Indexé sur les prix et sur la moitié du gain de pouvoir d'achat du salaire horaire des ouvriers et employés, il peut être majoré par le gouvernement. Les accords collectifs ne peuvent le prendre comme indice de révision des salaires.
  articles: [trav L3231-2]
  related: [salaire]
- headword: clause de non-concurrence
  domain: labour
  minLevel: 4
  plain: Engagement de ne pas travailler pour une entreprise rivale pendant un certain temps après son départ.
  licence: Stipulation interdisant au salarié d'exercer une activité rivale après la rupture du contrat. Elle doit être justifiée, limitée dans le temps et l'espace, et rémunérée.
  master: Interdiction postcontractuelle d'exercer une activité rivale. Depuis les arrêts du 10 juillet 2002, elle doit être indispensable aux intérêts légitimes de l'entreprise, bornée dans le temps et l'espace, adaptée aux spécificités de l'emploi et assortie d'une contrepartie financière. Seul le salarié peut en invoquer la nullité.
  related: [contrat de travail, obligation de loyauté]
- headword: principe de faveur
  domain: labour
  minLevel: 5
  plain: Idée qu'entre deux règles applicables à un salarié, on retient la plus avantageuse pour lui.
  licence: Règle de conflit qui fait prévaloir la norme la plus avantageuse pour le salarié. Elle subsiste surtout entre le contrat de travail et l'accord collectif.
  master: Règle de conflit donnant priorité à la norme la plus avantageuse pour le salarié. Principe fondamental du droit du travail au sens de l'article 34 de la Constitution, elle n'a pas valeur constitutionnelle. Les réformes de 2004, 2016 et 2017 l'ont largement écartée entre branche et entreprise.
  articles: [trav L2251-1, trav L2254-1]
  related: [ordre public social, convention collective]
- headword: négociation collective
  domain: labour
  minLevel: 4
  plain: Discussion entre employeurs et syndicats pour fixer ensemble, par un accord, les salaires et les conditions de travail.
  licence: Processus par lequel employeurs et syndicats représentatifs élaborent des conventions sur l'emploi, le travail et les garanties sociales. Il est périodiquement obligatoire sur certains thèmes.
  master: Mode de production conventionnelle des normes du travail, fondé sur le principe de participation du Préambule de 1946. L'obligation de discuter loyalement n'emporte pas celle de conclure. Les syndicats y ont une vocation naturelle, sans monopole, des élus ou salariés mandatés pouvant intervenir en l'absence de délégué.
  articles: [trav L2221-1]
  related: [convention collective, dialogue social]
- headword: règlement intérieur
  domain: labour
  minLevel: 2
  plain: Texte qui fixe les règles de discipline et de sécurité dans une entreprise ou une école.
  licence: Acte unilatéral de l'employeur fixant les règles de santé, de sécurité et de discipline, dont l'échelle des sanctions. Il est obligatoire à partir de cinquante salariés.
  master: Acte réglementaire de droit privé par lequel l'employeur régit la santé, la sécurité et la discipline. Soumis à l'avis du CSE et au contrôle de l'inspection du travail, il ne peut restreindre les libertés que de façon justifiée et proportionnée (Peintures Corona, 1980). Une clause de neutralité peut y figurer.
  articles: [trav L1321-1, trav L1321-3]
  related: [pouvoir disciplinaire]
- headword: liberté syndicale
  domain: labour
  minLevel: 3
  plain: Droit de créer une organisation qui défend les travailleurs, d'y adhérer ou de rester en dehors.
  licence: Droit fondamental de constituer un groupement de défense professionnelle, d'adhérer à celui de son choix ou à aucun, et d'y militer sans subir de discrimination.
  master: Droit de s'organiser pour défendre ses intérêts professionnels, garanti par l'alinéa 6 du Préambule de 1946 et la convention 87 de l'OIT. Individuel, il comprend le refus d'adhérer ; collectif, il protège la création et l'indépendance des groupements. Toute mesure patronale discriminatoire est nulle.
  articles: [trav L2141-1, cedh 11]
  related: [syndicat, liberté d'association]
- headword: prise d'acte de la rupture
  domain: labour
  minLevel: 5
  plain: Départ immédiat d'un salarié qui reproche des fautes graves à son employeur, le juge décidant ensuite qui avait raison.
  licence: Cessation immédiate du contrat décidée par le salarié en raison de manquements imputés à l'employeur. Elle produit les effets d'un licenciement injustifié ou d'une démission.
  master: Mode prétorien de cessation immédiate du contrat, à l'initiative du salarié. Depuis le 25 juin 2003, il produit les effets d'un licenciement injustifié si les griefs sont fondés, sinon d'une démission. Depuis 2014, le manquement doit empêcher la poursuite du contrat. Le bureau de jugement est saisi directement.
  articles: [trav L1451-1]
  variants: [prise d'acte]
  contrasts: [résiliation judiciaire]
  related: [démission]
- headword: salarié protégé
  domain: labour
  minLevel: 4
  plain: Représentant du personnel que l'employeur ne peut pas renvoyer sans l'accord de l'inspection du travail.
  licence: Titulaire d'un mandat représentatif, candidat ou ancien titulaire dont le licenciement exige une autorisation administrative. La rupture prononcée sans elle est nulle.
  master: Travailleur dont le mandat subordonne le licenciement à l'autorisation de l'inspecteur du travail. Ce statut exorbitant interdit à l'employeur de demander la résiliation judiciaire (Perrier, 1974). Sa violation entraîne nullité, réintégration et indemnisation ; le juge judiciaire ne peut réexaminer le motif admis par l'administration.
  articles: [trav L2411-1]
  related: [salarié, délégué syndical, comité social et économique]
- headword: sécurité sociale
  domain: labour
  minLevel: 2
  plain: Système de solidarité qui rembourse les soins, verse les retraites et aide les familles.
  licence: Ensemble des régimes obligatoires de base couvrant la maladie, les risques professionnels, la vieillesse, les charges de famille et la perte d'autonomie.
  master: Protection obligatoire contre les risques de l'existence, organisée par les ordonnances d'octobre 1945 et fondée sur la solidarité nationale. Bismarckienne par ses cotisations et ses régimes professionnels, elle se rapproche du modèle de Beveridge par l'universalisation des droits et la fiscalisation des ressources.
  articles: [css L111-1]
  related: [régime général, assurance maladie, cotisation sociale]
- headword: temps de travail effectif
  domain: labour
  minLevel: 5
  plain: Moments où un salarié doit suivre les consignes de son employeur sans pouvoir s'occuper de ses propres affaires.
  licence: Période où le salarié, tenu à la disposition de l'employeur et soumis à ses directives, ne peut se consacrer à ses activités personnelles. Elle sert à décompter les heures supplémentaires.
  master: Période de disponibilité subordonnée excluant les occupations personnelles, qui sert au calcul des durées maximales. Pauses, trajets et astreintes en sont en principe exclus. Sous l'influence de la Cour de justice, l'intensité des contraintes permet de requalifier certaines astreintes et les déplacements des itinérants.
  articles: [trav L3121-1]
  related: [durée du travail, heures supplémentaires]
